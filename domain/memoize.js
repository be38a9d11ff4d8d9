/** Memoizes `compute` by the identity of its first argument, which must be immutable. */
export function memoizeByReference(compute) {
  const results = new WeakMap();
  return (key, ...rest) => {
    if (!results.has(key)) {
      results.set(key, compute(key, ...rest));
    }
    return results.get(key);
  };
}
