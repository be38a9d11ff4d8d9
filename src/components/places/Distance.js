import { useDistance } from '../../hooks/useOrigin';
import IconLabel from '../IconLabel';

/** Renders nothing while the origin is unknown. */
export default function Distance({ place }) {
  const distance = useDistance(place);
  return (
    distance && (
      <IconLabel strong icon="navigation-variant">
        {distance.label}
      </IconLabel>
    )
  );
}
