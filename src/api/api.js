import { createAction } from '@reduxjs/toolkit';
import { createApi } from '@reduxjs/toolkit/query/react';
import { showMutationError } from './errors';

/** Rehydrates the query cache from persisted entries. */
export const entriesRestored = createAction('api/entriesRestored');

export const selectOnline = state => state.api.config.online;

/** True while the app is in the foreground. */
export const selectFocused = state => state.api.config.focused;

function toApiError(response) {
  if (!response) {
    return { status: 'unreachable' };
  }
  const error = response.data?.error;
  // A 404 evicts the cached copy, but a proxy also sends one during an outage.
  const isProxyNotFound = response.status === 404 && !error?.code;
  return { ...error, status: isProxyNotFound ? 502 : response.status };
}

async function sendRequest(request, { extra, getState, signal }) {
  if (!selectOnline(getState())) {
    return { error: { status: 'offline' } };
  }
  try {
    return { data: await extra.http.request({ ...request, signal }) };
  } catch ({ response }) {
    return { error: toApiError(response) };
  }
}

/**
 * `request` is a path or `{url, method, params, body, onUploadProgress}`.
 * Errors are `{status, code, fields}`. Offline requests fail without being sent
 * or queued. A failed mutation shows a toast unless its status is in the
 * endpoint's `extraOptions.inlineStatuses`, or `extraOptions.silent` is set.
 */
async function baseQuery(
  request,
  context,
  { inlineStatuses = [], silent } = {},
) {
  const result = await sendRequest(
    typeof request === 'string' ? { url: request } : request,
    context,
  );
  const { error } = result;
  if (
    error &&
    context.type === 'mutation' &&
    !silent &&
    !inlineStatuses.includes(error.status)
  ) {
    showMutationError(error);
  }
  return result;
}

/** The base API. Each resource module injects its endpoints and tag types. */
export const api = createApi({
  baseQuery,
  endpoints: () => ({}),
  tagTypes: ['Home', 'Place', 'Me'],
  // Cached entries render immediately and are refetched on every mount.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  extractRehydrationInfo: action =>
    entriesRestored.match(action)
      ? {
          queries: action.payload,
          mutations: {},
          provided: { tags: {}, keys: {} },
        }
      : undefined,
});
