const FIELD_ORDER = [
  'name',
  'description',
  'phone',
  'website',
  'address',
  'pin',
  'landmark',
  'photos',
  'hours',
];

/** Lists an edit's fields in form order. 'pin' stands for `lat` and `lng`. */
export const listChangedFields = ({ changes }) =>
  FIELD_ORDER.filter(field => (field === 'pin' ? 'lat' : field) in changes);

export const describeChangedFields = (edit, t) =>
  listChangedFields(edit)
    .map(field => t(`managePlaces.fields.${field}`))
    .join(', ');
