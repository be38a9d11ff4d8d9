import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { distanceBetween } from '@civar/domain/distance';
import {
  PLACE_SORTS,
  filterAndSortPlaces,
  sortNamesakesByDistance,
} from '@civar/domain/places';
import { CENTER, getPointNorth } from '../support/area.js';
import { assertProperty } from '../support/property.js';

const card = (name, metres, rating_avg, rating_count) => ({
  id: name,
  name,
  ...getPointNorth(metres),
  rating_avg,
  rating_count,
});
const cards = [
  card('Zafer', 100, 4.5, 2),
  card('Çınar', 900, 4.5, 30),
  { ...card('Cem', 500, 0, 0), landmark: 'Hastane karşısı' },
];
const names = options =>
  filterAndSortPlaces(cards, options).items.map(p => p.name);

test('each sort gives its order', () => {
  assert.deepEqual(names({ sort: 'name' }), ['Cem', 'Çınar', 'Zafer']);
  assert.deepEqual(names({ sort: 'rating' }), ['Çınar', 'Zafer', 'Cem']);
  assert.deepEqual(names({ sort: 'nearest', origin: CENTER }), [
    'Zafer',
    'Cem',
    'Çınar',
  ]);
  assert.deepEqual(names({ sort: 'nearest' }), ['Cem', 'Çınar', 'Zafer']);
});

test('filters match the landmark too, and combine', () => {
  assert.deepEqual(names({ query: 'KARSISI hastane' }), ['Cem']);
  assert.deepEqual(names({ query: 'c', predicate: p => p.rating_count }), [
    'Çınar',
  ]);
});

test('a limit gives the start of the whole order, whatever the input order', () => {
  const step = fc.nat(8).map(steps => 38 + steps / 100);
  const town = fc.uniqueArray(
    fc.record({
      id: fc.uuid(),
      name: fc.constantFrom('Şifa', 'Sağlık'),
      lat: step,
      lng: step,
      rating_avg: fc.constantFrom(0, 4.5),
      rating_count: fc.nat(1),
    }),
    { selector: place => place.id, maxLength: 60, size: 'max' },
  );
  const sorts = fc.constantFrom(...PLACE_SORTS);
  const point = fc.record({ lat: step, lng: step });
  const limits = fc.integer({ min: 1, max: 10 });
  assertProperty(town, sorts, point, limits, (places, sort, origin, limit) => {
    const whole = filterAndSortPlaces(places, { sort, origin }).items;
    assert.deepEqual(
      filterAndSortPlaces(places.toReversed(), { sort, origin, limit }),
      { items: whole.slice(0, limit), total: places.length },
    );
    if (sort === 'nearest') {
      const metres = whole.map(place => distanceBetween(origin, place));
      assert.deepEqual(
        metres,
        metres.toSorted((x, y) => x - y),
      );
    }
  });
});

test('a limit keeps the nearest places at a pole and across the antimeridian', () => {
  const point = fc.record({
    lat: fc.integer({ min: -90, max: 90 }),
    lng: fc.integer({ min: -180, max: 180 }),
  });
  const points = fc.array(point, { maxLength: 200, size: 'max' });
  assertProperty(points, point, (positions, origin) => {
    const places = positions.map((position, id) => ({
      id,
      name: 'Otel',
      ...position,
    }));
    const listNearest = limit =>
      filterAndSortPlaces(places, { sort: 'nearest', origin, limit }).items;
    assert.deepEqual(listNearest(3), listNearest(Infinity).slice(0, 3));
  });
});

test('search results keep their rank, with the nearest namesake first', () => {
  const results = [
    { name: 'Şifa', ...getPointNorth(9000) },
    { name: 'Şifa', ...getPointNorth(500) },
    { name: 'Gönül Şifa', ...getPointNorth(100) },
  ];
  assert.deepEqual(sortNamesakesByDistance(results, getPointNorth(0)), [
    results[1],
    results[0],
    results[2],
  ]);
});
