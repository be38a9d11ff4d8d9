import { isEventInProgress, isEventOpen } from '@civar/domain/events';
import { formatEventSchedule } from '@civar/domain/format/events';
import { joinWithDot } from '@civar/domain/format/text';
import { buildSharePath } from '@civar/domain/links';
import { loadPublicEvent } from '../../events/publicEvents.js';
import { expireWithClock } from './expiry.js';

export async function loadEventView({ db, t, dates }, scope, { params }) {
  const event = await loadPublicEvent(db, scope, params.id);
  const isCancelled = event.status === 'cancelled';
  expireWithClock(scope, [event.starts_at, event.ends_at]);
  return {
    template: 'event',
    path: buildSharePath('event', event.id),
    title: event.title,
    description: joinWithDot(
      isCancelled && t('events.cancelledBanner'),
      formatEventSchedule(event, dates),
      event.place?.name,
      event.body,
    ),
    image: event.image_url,
    data: {
      event,
      isCancelled,
      isOpen: isEventOpen(event, scope.now),
      isInProgress: isEventInProgress(event, scope.now),
    },
  };
}
