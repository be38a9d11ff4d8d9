import { getChangedFields } from './changes.js';

/**
 * Returns the fields of `values` that differ from `place`. A moved pin includes
 * both coordinates, so that two edits never combine into a third position.
 */
export function getPlaceChanges(place, values) {
  const changes = getChangedFields(place, values);
  const isPinMoved = 'lat' in changes || 'lng' in changes;
  return isPinMoved ? { lat: place.lat, lng: place.lng, ...changes } : changes;
}
