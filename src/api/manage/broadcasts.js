import { api } from '../api';
import { defineSaveMutation } from './mutations';

const RECENT_BROADCAST_COUNT = 3;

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
      /** Returns the first page of upcoming events, articles or authors. */
      broadcastTargets: build.query({
        query: ({ targetType, q }) => ({
          url: `/${targetType}s`,
          params: { q },
        }),
        transformResponse: ({ items }) => items,
      }),
      broadcastTarget: build.query({
        query: ({ targetType, id }) => `/${targetType}s/${id}`,
      }),
    }),
  });

export const {
  useSendBroadcastMutation,
  useRecentBroadcastsQuery,
  useBroadcastTargetsQuery,
  useBroadcastTargetQuery,
} = broadcastsApi;
