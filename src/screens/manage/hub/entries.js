/**
 * The hub's tiles. `title` is a translation key, `route` holds the `navigate`
 * arguments, and `roles` lists who sees the tile. `summary` is the response of
 * GET /manage/summary.
 */

/** Queues. `getCount(summary)` returns how many items are waiting. */
export const WAITING_ENTRIES = [
  {
    title: 'managedEvents.waiting',
    icon: 'calendar-clock-outline',
    tone: 'plum',
    roles: ['admin'],
    route: ['ManagedEvents', { status: 'pending' }],
    getCount: summary => summary.pending_events,
  },
];

/** Sections. `getHint(summary, t, dates)` returns the line under the title. */
export const CONTENT_ENTRIES = [
  {
    title: 'tabs.events',
    icon: 'calendar-month-outline',
    tone: 'plum',
    roles: ['owner', 'admin'],
    route: ['ManagedEvents'],
    getHint: (summary, t) =>
      t('managedEvents.upcomingCount', { count: summary.upcoming_events }),
  },
  {
    title: 'broadcast.title',
    icon: 'bullhorn-outline',
    tone: 'link',
    roles: ['admin'],
    route: ['Broadcast'],
    getHint: ({ last_broadcast_at: sentAt }, t, { formatDay, getDay }) =>
      sentAt
        ? t('broadcast.lastSent', { day: formatDay(getDay(sentAt), 'short') })
        : t('broadcast.noneSent'),
  },
];
