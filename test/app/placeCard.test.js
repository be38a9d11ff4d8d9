import { countCardsToFill } from '../../src/components/places/PlaceCard';

const LIST_HEIGHT = 725;

const createPlaces = (count, photos) => Array(count).fill({ photos });

test('three cover cards fill a list', () => {
  expect(countCardsToFill(createPlaces(20, ['a']), LIST_HEIGHT)).toBe(3);
});

test('nine rows without a photo fill a list', () => {
  expect(countCardsToFill(createPlaces(20, []), LIST_HEIGHT)).toBe(9);
});

test('an empty list counts the rows that clearing its filter needs', () => {
  expect(countCardsToFill([], LIST_HEIGHT)).toBe(9);
});
