import i18n from '../../src/i18n';

const flattenStrings = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenStrings(value, `${prefix}${key}.`),
  );

const loadStrings = language =>
  Object.fromEntries(
    flattenStrings(i18n.getResourceBundle(language, 'translation')),
  );

// `count` is excluded because a singular form may spell out the number.
const listParameters = text =>
  [...new Set(text.match(/(?<={{)(?!count\b)\w+/g))].sort();

const english = loadStrings('en');
const turkish = loadStrings('tr');

test('English and Turkish have the same keys', () => {
  expect(Object.keys(turkish).sort()).toEqual(Object.keys(english).sort());
});

test('English and Turkish strings use the same parameters', () => {
  const mismatchedKeys = Object.keys(english).filter(
    key =>
      listParameters(english[key]).join() !==
      listParameters(turkish[key]).join(),
  );
  expect(mismatchedKeys).toEqual([]);
});
