import { useCategory } from '../../hooks/useGuide';
import { CATEGORY_ICONS } from '../../utils/categories';
import RemoteImage from '../RemoteImage';

/** The cover photo of `place`, with its category icon as the placeholder. */
export default function PlaceImage({ place, ...props }) {
  const category = useCategory(place.category_id);
  return (
    <RemoteImage
      path={place.photos[0]}
      {...CATEGORY_ICONS[category?.kind]}
      {...props}
    />
  );
}
