export const TOPIC_ICONS = {
  events: { icon: 'calendar-month-outline', tone: 'plum' },
  news: { icon: 'newspaper-variant-outline', tone: 'info' },
  pharmacy: { icon: 'pill', tone: 'bad' },
  system: { icon: 'bullhorn-outline', tone: 'link' },
};

const APPROVED_ICON = { icon: 'check-decagram-outline', tone: 'ok' };
const REJECTED_ICON = { icon: 'close-octagon-outline', tone: 'bad' };

const KIND_ICONS = {
  event_reminder: { icon: 'calendar-clock-outline', tone: 'plum' },
  event_cancelled: { icon: 'calendar-remove-outline', tone: 'warn' },
  event_rescheduled: { icon: 'calendar-sync-outline', tone: 'warn' },
  event_reinstated: { icon: 'calendar-check-outline', tone: 'ok' },
  event_approved: APPROVED_ICON,
  event_rejected: REJECTED_ICON,
  edit_approved: APPROVED_ICON,
  edit_rejected: REJECTED_ICON,
  review_replied: { icon: 'message-reply-text-outline', tone: 'teal' },
  roster_ending: { icon: 'calendar-alert-outline', tone: 'warn' },
};

/** Returns the `IconTile` props of a notification. */
export const getNotificationIcon = ({ kind, topic }) =>
  KIND_ICONS[kind] ?? TOPIC_ICONS[topic];
