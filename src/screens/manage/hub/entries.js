/**
 * The hub's tiles. `title` is a translation key, `route` holds the `navigate`
 * arguments, and `roles` lists who sees the tile. `summary` is the response of
 * GET /manage/summary.
 */

const PLACES_ENTRY = {
  icon: 'map-marker-outline',
  tone: 'link',
  route: ['ManagedPlaces'],
  getHint: (summary, t) =>
    t('managePlaces.publishedCount', { count: summary.published_place_count }),
};

/** Queues. `getCount(summary)` returns how many items are waiting. */
export const WAITING_ENTRIES = [
  {
    title: 'approvals.title',
    icon: 'file-edit-outline',
    tone: 'info',
    roles: ['admin'],
    route: ['PendingEdits'],
    getCount: summary => summary.pending_edit_count,
  },
  {
    title: 'managedEvents.waiting',
    icon: 'calendar-clock-outline',
    tone: 'plum',
    roles: ['admin'],
    route: ['ManagedEvents', { status: 'pending' }],
    getCount: summary => summary.pending_event_count,
  },
  {
    title: 'moderation.title',
    icon: 'flag-outline',
    tone: 'bad',
    roles: ['admin'],
    route: ['Moderation'],
    getCount: summary => summary.reported_review_count,
  },
  {
    title: 'reviews.reply.waiting',
    icon: 'reply-outline',
    tone: 'teal',
    roles: ['owner'],
    route: ['OwnerReviews', { status: 'unanswered' }],
    getCount: summary => summary.unanswered_review_count,
  },
];

/** Sections. `getHint(summary, t, dates)` returns the line under the title. */
export const CONTENT_ENTRIES = [
  { ...PLACES_ENTRY, title: 'managePlaces.title', roles: ['admin'] },
  { ...PLACES_ENTRY, title: 'managePlaces.mine', roles: ['owner'] },
  {
    title: 'approvals.mine',
    icon: 'file-edit-outline',
    tone: 'info',
    roles: ['owner'],
    route: ['PendingEdits'],
    getHint: (summary, t) =>
      t('approvals.waitingCount', { count: summary.pending_edit_count }),
  },
  {
    title: 'tabs.events',
    icon: 'calendar-month-outline',
    tone: 'plum',
    roles: ['owner', 'admin'],
    route: ['ManagedEvents'],
    getHint: (summary, t) =>
      t('managedEvents.upcomingCount', { count: summary.upcoming_event_count }),
  },
  {
    title: 'news.segments.news',
    icon: 'newspaper-variant-outline',
    tone: 'info',
    roles: ['admin'],
    route: ['ManagedArticles', { type: 'news' }],
    getHint: (summary, t) =>
      t('manageArticles.draftCount', { count: summary.news_draft_count }),
  },
  {
    title: 'news.segments.stories',
    icon: 'book-open-page-variant-outline',
    tone: 'teal',
    roles: ['admin'],
    route: ['ManagedArticles', { type: 'story' }],
    getHint: (summary, t) =>
      t('manageArticles.draftCount', { count: summary.story_draft_count }),
  },
  {
    title: 'news.segments.authors',
    icon: 'fountain-pen-tip',
    tone: 'ok',
    roles: ['admin'],
    route: ['ManagedAuthors'],
    getHint: (summary, t) =>
      t('manageAuthors.count', { count: summary.author_count }),
  },
  {
    title: 'roster.title',
    icon: 'pill',
    tone: 'bad',
    roles: ['admin'],
    route: ['Roster'],
    getHint: ({ roster }, t, dates) =>
      roster.last_covered_day
        ? t('roster.hub.setTo', {
            day: dates.formatDay(roster.last_covered_day, 'short'),
          })
        : t('roster.hub.notSet'),
  },
  {
    title: 'manageCategories.title',
    icon: 'shape-outline',
    tone: 'warn',
    roles: ['admin'],
    route: ['ManagedCategories'],
    getHint: (summary, t) =>
      t('manageCategories.count', { count: summary.category_count }),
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
