import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { getDistanceMetres } from '@civar/domain/distance';
import {
  PLACE_SORTS,
  filterAndSortPlaces,
  sortNamesakesByDistance,
} from '@civar/domain/places';
import { CENTER, getPointNorth } from '../support/area.js';
import { assertProperty } from '../support/property.js';

const createCard = (name, metres, rating_avg, rating_count) => ({
  id: name,
  name,
  ...getPointNorth(metres),
  rating_avg,
  rating_count,
});
const cards = [
  createCard('Zafer', 100, 4.5, 2),
  createCard('Çınar', 900, 4.5, 30),
  { ...createCard('Cem', 500, 0, 0), landmark: 'Hastane karşısı' },
];
const listNames = options =>
  filterAndSortPlaces(cards, options).items.map(place => place.name);

for (const [sort, expected] of [
  ['name', ['Cem', 'Çınar', 'Zafer']],
  ['rating', ['Çınar', 'Zafer', 'Cem']],
  ['nearest', ['Zafer', 'Cem', 'Çınar']],
]) {
  test(`places are sorted by ${sort}`, () => {
    assert.deepEqual(listNames({ sort, origin: CENTER }), expected);
  });
}

test('the nearest sort falls back to name without an origin', () => {
  assert.deepEqual(listNames({ sort: 'nearest' }), ['Cem', 'Çınar', 'Zafer']);
});

test('a query matches the landmark', () => {
  assert.deepEqual(listNames({ query: 'KARSISI hastane' }), ['Cem']);
});

test('a place must match both the query and the predicate', () => {
  assert.deepEqual(
    listNames({ query: 'c', predicate: place => place.rating_count }),
    ['Çınar'],
  );
});

test('a limit returns a prefix of the sorted list, for any input order', () => {
  const coordinateArbitrary = fc.nat(8).map(steps => 38 + steps / 100);
  const placesArbitrary = fc.uniqueArray(
    fc.record({
      id: fc.uuid(),
      name: fc.constantFrom('Şifa', 'Sağlık'),
      lat: coordinateArbitrary,
      lng: coordinateArbitrary,
      rating_avg: fc.constantFrom(0, 4.5),
      rating_count: fc.nat(1),
    }),
    { selector: place => place.id, maxLength: 60, size: 'max' },
  );
  const sortArbitrary = fc.constantFrom(...PLACE_SORTS);
  const pointArbitrary = fc.record({
    lat: coordinateArbitrary,
    lng: coordinateArbitrary,
  });
  const limitArbitrary = fc.integer({ min: 1, max: 10 });
  assertProperty(
    placesArbitrary,
    sortArbitrary,
    pointArbitrary,
    limitArbitrary,
    (places, sort, origin, limit) => {
      const sortedPlaces = filterAndSortPlaces(places, { sort, origin }).items;
      assert.deepEqual(
        filterAndSortPlaces(places.toReversed(), { sort, origin, limit }),
        { items: sortedPlaces.slice(0, limit), total: places.length },
      );
      if (sort === 'nearest') {
        const metres = sortedPlaces.map(place =>
          getDistanceMetres(origin, place),
        );
        assert.deepEqual(
          metres,
          metres.toSorted((x, y) => x - y),
        );
      }
    },
  );
});

test('a limit keeps the nearest places at a pole and across the antimeridian', () => {
  const pointArbitrary = fc.record({
    lat: fc.integer({ min: -90, max: 90 }),
    lng: fc.integer({ min: -180, max: 180 }),
  });
  const pointsArbitrary = fc.array(pointArbitrary, {
    maxLength: 200,
    size: 'max',
  });
  assertProperty(pointsArbitrary, pointArbitrary, (positions, origin) => {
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
