import {
  recentSearchesSlice,
  searchRecorded,
} from '../../src/redux/slices/recentSearches';

const recordQueries = queries =>
  queries
    .map(query => searchRecorded(query))
    .reduce(recentSearchesSlice.reducer, undefined).queries;

test('keeps the last 10 queries, newest first', () => {
  const queries = [...'abcdefghijk'].map(letter => letter.repeat(2));
  expect(recordQueries(queries)).toEqual(queries.slice(1).reverse());
});

test('a repeated query moves to the top, whatever its spelling', () => {
  expect(recordQueries(['şifa', 'otel', 'SIFA'])).toEqual(['SIFA', 'otel']);
});

test('pauses while typing and deleting leave one entry', () => {
  expect(recordQueries(['ka', 'kapl', 'kaplica', 'kap'])).toEqual(['kaplica']);
});
