import { getDistanceMetres } from '@civar/domain/distance';
import { FileError } from '../../../platform/files/FileError.js';
import {
  checkRowCount,
  cleanCell,
  parseJson,
} from '../../../platform/files/contents.js';
import { checkPoint } from '../../../platform/files/points.js';
import { findCentralPoint } from '../pin.js';

const STEP_M = 100;
const MAX_STEPS = 50;
const SETTLEMENT = /^(town|village|hamlet|suburb|quarter|neighbourhood)$/;

const toArray = value => (Array.isArray(value) ? value : []);

/** Returns an element's points from its geometry, center or nodes. */
function getPoints(element, nodes) {
  const sources = [
    toArray(element.geometry),
    [element.center ?? element],
    toArray(element.nodes).map(id => nodes.get(id)),
  ].map(points => points.filter(point => point?.lat !== undefined));
  const points = sources.find(source => source.length > 0) ?? [];
  return points.map(({ lat, lon }) => ({
    lat: parseFloat(lat),
    lng: parseFloat(lon),
  }));
}

/**
 * Interpolates points every STEP_M, since a straight way has only two nodes.
 */
const interpolateCourse = points =>
  points.flatMap((to, index) => {
    const from = points[index - 1] ?? to;
    const steps = Math.min(
      MAX_STEPS,
      Math.ceil(getDistanceMetres(from, to) / STEP_M) || 1,
    );
    const interpolateAxis = (axis, step) =>
      to[axis] + ((from[axis] - to[axis]) * step) / steps;
    return Array.from({ length: steps }, (_, step) => ({
      lat: interpolateAxis('lat', step),
      lng: interpolateAxis('lng', step),
    }));
  });

/** Returns the streets, doors and settlements in an element's tags. */
function readNamedFeatures({ type, tags }) {
  const readTag = name => cleanCell(tags[name]);
  const readTagValues = (...names) =>
    names.flatMap(name => readTag(name).split(';')).filter(Boolean);
  const isStreet = type === 'way' && (tags.highway || tags.place === 'square');
  const isSettlement =
    SETTLEMENT.test(readTag('place')) || tags.traffic_sign === 'city_limit';
  const neighbourhood =
    readTag('addr:neighbourhood') || readTag('addr:quarter');
  return [
    ...(isStreet ? readTagValues('name', 'alt_name', 'official_name') : []).map(
      street => ({ street }),
    ),
    ...(isSettlement && !isStreet ? readTagValues('name') : []).map(name => ({
      neighbourhood: name,
    })),
    ...(readTag('addr:street') ? readTagValues('addr:housenumber') : []).map(
      door => ({
        street: readTag('addr:street'),
        neighbourhood,
        door,
      }),
    ),
  ];
}

/**
 * Parses Overpass JSON into rows of `{line, fields, point, problem, course}`.
 */
export function readOverpass(bytes, area, limits) {
  const { elements } = parseJson(bytes, 'Overpass JSON');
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
      readNamedFeatures(element).map(fields => {
        const points = getPoints(element, nodes);
        const course =
          fields.street && !fields.door && points.length > 1
            ? interpolateCourse(points)
            : undefined;
        const location =
          points.length > 0
            ? checkPoint(findCentralPoint(points), area)
            : { problem: 'no_coordinates' };
        return { line: element.id, fields, course, ...location };
      }),
    );
  checkRowCount(rows.length, limits);
  return { rows, unit: 'element' };
}
