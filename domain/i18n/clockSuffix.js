// A Turkish suffix follows the last number as it is spoken: 08:30'a, 18:00'e.
const SUFFIXES_BY_NUMBER = {
  0: { to: 'a', at: 'da' },
  1: { to: 'e', at: 'de' },
  2: { to: 'ye', at: 'de' },
  3: { to: 'e', at: 'te' },
  4: { to: 'e', at: 'te' },
  5: { to: 'e', at: 'te' },
  6: { to: 'ya', at: 'da' },
  7: { to: 'ye', at: 'de' },
  8: { to: 'e', at: 'de' },
  9: { to: 'a', at: 'da' },
  10: { to: 'a', at: 'da' },
  20: { to: 'ye', at: 'de' },
  30: { to: 'a', at: 'da' },
  40: { to: 'a', at: 'ta' },
  50: { to: 'ye', at: 'de' },
};

/** Adds the suffix for 'to', 'at' or 'from' to text that ends in HH:MM. */
export function appendClockSuffix(text, relation) {
  const lastNumber = Number(text.slice(-2)) || Number(text.slice(-5, -3));
  const { to, at } = SUFFIXES_BY_NUMBER[lastNumber % 10 || lastNumber];
  return `${text}’${{ to, at, from: `${at}n` }[relation]}`;
}
