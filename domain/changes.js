const isObject = value => typeof value === 'object' && value !== null;

/** Compares JSON values. Key order is ignored, because jsonb reorders keys. */
function isEqual(a, b) {
  if (!isObject(a) || !isObject(b)) {
    return a === b;
  }
  return (
    Array.isArray(a) === Array.isArray(b) &&
    Object.keys({ ...a, ...b }).every(key => isEqual(a[key], b[key]))
  );
}

/** Returns the fields of `values` that differ from those of `original`. */
export const getChangedFields = (original, values) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => !isEqual(value, original[field]),
    ),
  );

/**
 * Returns the fields of `changes` that `current` has also changed since
 * `original`, to a different value.
 */
export const findConflictingFields = (original, changes, current) =>
  Object.keys(changes).filter(
    field =>
      !isEqual(current[field], original[field]) &&
      !isEqual(current[field], changes[field]),
  );
