/** `tags` is a list, or a function from `argument` to a list. */
const resolveTags = (tags, argument) =>
  typeof tags === 'function' ? tags(argument) : tags;

/**
 * Defines a mutation for `useDraftForm`: a POST to `url` for a new record, or a
 * PUT for one with an `id`. `tags` may be a function of the saved record.
 */
export const defineSaveMutation = (url, tags) => ({
  query: ({ id, ...body }) =>
    id
      ? { url: `${url}/${id}`, method: 'PUT', body }
      : { url, method: 'POST', body },
  extraOptions: { inlineStatuses: [422] },
  invalidatesTags: (record, error) => (error ? [] : resolveTags(tags, record)),
});

/** Defines a DELETE whose argument is an id. `tags` may be a function of it. */
export const defineDeleteMutation = (url, tags) => ({
  query: id => ({ url: `${url}/${id}`, method: 'DELETE' }),
  invalidatesTags: (_result, _error, id) => resolveTags(tags, id),
});
