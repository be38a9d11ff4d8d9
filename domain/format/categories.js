/**
 * Translates a default category name; returns a custom name unchanged. `form`
 * is 'name', 'short' or 'one'.
 */
export function getCategoryName({ kind, name }, t, form = 'name') {
  const isDefault = name === t(`categories.${kind}.name`, { lng: 'en' });
  return isDefault ? t(`categories.${kind}.${form}`) : name;
}
