import { api, selectOnline } from './api';

/**
 * Refetches every query in use, if online. It replaces `refetchOnFocus` and
 * `refetchOnReconnect`, which also delete the unsubscribed entries that offline
 * use depends on.
 */
export const refetchSubscribedQueries = () => (dispatch, getState) => {
  if (!selectOnline(getState())) {
    return;
  }
  const middlewareState = dispatch(api.util.getMiddlewareState());
  Object.entries(getState().api.queries)
    .filter(([cacheKey]) => middlewareState.getSubscriptionCount(cacheKey) > 0)
    .forEach(([, { endpointName, originalArgs }]) =>
      dispatch(
        api.endpoints[endpointName].initiate(originalArgs, {
          subscribe: false,
          forceRefetch: true,
        }),
      ),
    );
};
