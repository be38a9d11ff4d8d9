/** IconTile props by category kind. */
export const CATEGORY_ICONS = {
  hotel: { icon: 'bed', tone: 'info' },
  restaurant: { icon: 'silverware-fork-knife', tone: 'link' },
  guesthouse: { icon: 'home-heart', tone: 'teal' },
  taxi: { icon: 'taxi', tone: 'warn' },
  pharmacy: { icon: 'pill', tone: 'bad' },
  company: { icon: 'storefront', tone: 'plum' },
  sight: { icon: 'image-filter-hdr', tone: 'ok' },
};

/** Returns the `navigate` arguments that open a category. */
export const getCategoryRoute = ({ id, slug }) =>
  slug === 'pharmacy' ? ['Pharmacies'] : ['PlaceList', { id }];
