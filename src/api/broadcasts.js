import { api } from './api';
import { defineSaveMutation } from './manage';

const RECENT_BROADCAST_COUNT = 3;
const MAX_TARGET_COUNT = 200;

const broadcastsApi = api
  .enhanceEndpoints({ addTagTypes: ['Notification'] })
  .injectEndpoints({
    endpoints: build => ({
      sendBroadcast: build.mutation(
        defineSaveMutation('/broadcasts', ['Notification']),
      ),
      recentBroadcasts: build.query({
        query: () => `/manage/broadcasts?per_page=${RECENT_BROADCAST_COUNT}`,
        transformResponse: ({ items }) => items,
      }),
      /** Returns the upcoming events, the latest articles or the authors. */
      broadcastTargets: build.query({
        query: targetType => `/${targetType}s?per_page=${MAX_TARGET_COUNT}`,
        transformResponse: ({ items }) => items,
      }),
    }),
  });

export const {
  useSendBroadcastMutation,
  useRecentBroadcastsQuery,
  useBroadcastTargetsQuery,
} = broadcastsApi;
