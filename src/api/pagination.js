/** Returns the next page's query parameters, or undefined on the last page. */
function getNextPageParam({ next, page, per_page, total }) {
  if (next !== undefined) {
    return next ? { before: next } : undefined;
  }
  return page * per_page < total ? { page: page + 1 } : undefined;
}

/** Returns the items of every loaded page of an infinite query's data. */
export const flattenPages = ({ pages }) => pages.flatMap(page => page.items);

/**
 * Defines an infinite query over a list route, for `build.infiniteQuery`.
 * `getRequest(arg)` returns `{url, params}`.
 */
export const definePaginatedQuery = getRequest => ({
  infiniteQueryOptions: { initialPageParam: {}, getNextPageParam },
  query({ queryArg, pageParam }) {
    const { url, params } = getRequest(queryArg);
    return { url, params: { ...params, ...pageParam } };
  },
});
