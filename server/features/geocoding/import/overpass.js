import { distanceBetween } from '@civar/domain/distance';
import { FileError } from '../../../platform/files/FileError.js';
import {
  checkRowCount,
  cleanCell,
  jsonOf,
} from '../../../platform/files/contents.js';
import { checkPoint } from '../../../platform/files/points.js';
import { midmost } from '../pin.js';

const STEP_M = 100;
const MOST_STEPS = 50;
const SETTLEMENT = /^(town|village|hamlet|suburb|quarter|neighbourhood)$/;

const listOf = value => (Array.isArray(value) ? value : []);

/** An element's points, whether it was asked for with nodes, `geom` or `center`. */
function pointsOf(element, nodes) {
  const sources = [
    listOf(element.geometry),
    [element.center ?? element],
    listOf(element.nodes).map(id => nodes.get(id)),
  ].map(points => points.filter(point => point?.lat !== undefined));
  const points = sources.find(source => source.length > 0) ?? [];
  return points.map(({ lat, lon }) => ({
    lat: parseFloat(lat),
    lng: parseFloat(lon),
  }));
}

/** A straight street is mapped by its ends alone, so points are put between. */
const courseAlong = points =>
  points.flatMap((to, at) => {
    const from = points[at - 1] ?? to;
    const steps = Math.min(
      MOST_STEPS,
      Math.ceil(distanceBetween(from, to) / STEP_M) || 1,
    );
    const along = (axis, step) =>
      to[axis] + ((from[axis] - to[axis]) * step) / steps;
    return Array.from({ length: steps }, (_, step) => ({
      lat: along('lat', step),
      lng: along('lng', step),
    }));
  });

/** The streets, doors and settlements that an element's tags name. */
function namedBy({ type, tags }) {
  const tag = name => cleanCell(tags[name]);
  const each = (...names) =>
    names.flatMap(name => tag(name).split(';')).filter(Boolean);
  const isStreet = type === 'way' && (tags.highway || tags.place === 'square');
  const isSettlement =
    SETTLEMENT.test(tag('place')) || tags.traffic_sign === 'city_limit';
  const neighbourhood = tag('addr:neighbourhood') || tag('addr:quarter');
  return [
    ...(isStreet ? each('name', 'alt_name', 'official_name') : []).map(
      street => ({ street }),
    ),
    ...(isSettlement && !isStreet ? each('name') : []).map(name => ({
      neighbourhood: name,
    })),
    ...(tag('addr:street') ? each('addr:housenumber') : []).map(door => ({
      street: tag('addr:street'),
      neighbourhood,
      door,
    })),
  ];
}

/** An Overpass reply as rows of `{line, fields, point, problem, course}`. */
export function readOverpass(bytes, area, limits) {
  const { elements } = jsonOf(bytes, 'Overpass JSON');
  if (!Array.isArray(elements)) {
    throw new FileError('bad_json', 'Overpass JSON');
  }
  const nodes = new Map(
    elements
      .filter(element => element?.type === 'node')
      .map(node => [node.id, node]),
  );
  const rows = elements
    .filter(element => element?.tags)
    .flatMap(element =>
      namedBy(element).map(fields => {
        const points = pointsOf(element, nodes);
        const course =
          fields.street && !fields.door && points.length > 1
            ? courseAlong(points)
            : undefined;
        const place =
          points.length > 0
            ? checkPoint(midmost(points), area)
            : { problem: 'no_coordinates' };
        return { line: element.id, fields, course, ...place };
      }),
    );
  checkRowCount(rows.length, limits);
  return { rows, unit: 'element' };
}
