import ical, { ICalEventStatus } from 'ical-generator';
import { MINUTE } from '@civar/domain/areaTime';
import { buildSharePath } from '@civar/domain/links';

/** Returns the text of an iCalendar file that holds the public `event`. */
export function buildCalendarFile(event, publicUrl) {
  const { place } = event;
  const calendar = ical({ prodId: { company: 'Civar', product: 'Events' } });
  calendar.createEvent({
    id: event.id,
    // A calendar replaces its copy of an event only with a higher sequence.
    sequence: Math.floor(event.updated_at / MINUTE),
    stamp: event.updated_at,
    start: event.starts_at,
    end: event.ends_at,
    summary: event.title,
    description: event.body || null,
    location: place && {
      title: [place.name, place.address].filter(Boolean).join(', '),
      geo: { lat: place.lat, lon: place.lng },
    },
    url: `${publicUrl}/${buildSharePath('event', event.id)}`,
    status:
      event.status === 'cancelled'
        ? ICalEventStatus.CANCELLED
        : ICalEventStatus.CONFIRMED,
  });
  return calendar.toString();
}
