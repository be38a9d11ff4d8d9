export const NEWS_ENTRIES = [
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
];
