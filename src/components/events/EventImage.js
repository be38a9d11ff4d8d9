import RemoteImage from '../RemoteImage';

export default function EventImage({ event, ...props }) {
  return (
    <RemoteImage
      path={event.image_url}
      icon="calendar-star"
      tone="plum"
      {...props}
    />
  );
}
