const PER_PAGE = 500;

/**
 * Defines an endpoint that fetches every page of `url` and returns `{version,
 * items}`. The query argument is `{id, version}`; the cache key uses only `id`.
 */
export const defineAllPagesQuery = (url, getParams) => ({
  serializeQueryArgs: ({ queryArgs }) => ({ id: queryArgs.id }),
  async queryFn(args, _context, _options, baseQuery) {
    const items = new Map();
    for (let page = 1, total = 1; (page - 1) * PER_PAGE < total; page += 1) {
      const params = { ...getParams?.(args), page, per_page: PER_PAGE };
      const { data, error } = await baseQuery({ url, params });
      if (error) {
        return { error };
      }
      data.items.forEach(item => items.set(item.id, item));
      total = data.total;
    }
    return { data: { version: args.version, items: [...items.values()] } };
  },
});
