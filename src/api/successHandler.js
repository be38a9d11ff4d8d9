/**
 * Returns an `onQueryStarted` that calls `onSuccess(arg, data, dispatch)` if the
 * request succeeds. The base query reports a failure.
 */
export const createSuccessHandler =
  onSuccess =>
  async (arg, { dispatch, queryFulfilled }) => {
    const result = await queryFulfilled.catch(() => null);
    if (result) {
      onSuccess(arg, result.data, dispatch);
    }
  };
