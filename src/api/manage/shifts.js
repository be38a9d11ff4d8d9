import { DAY } from '@civar/domain/areaTime';
import { MAX_PLANNED_DAYS } from '@civar/domain/roster/coverage';
import { defineAllPagesQuery } from '../allPages';
import { api } from '../api';
import { buildUploadRequest } from '../images';
import { defineDeleteMutation, defineSaveMutation } from './mutations';

const PREVIEW_URL = '/duty-shifts/preview';
const CHANGED_TAGS = ['Shifts', 'Home'];

/** Whole UTC days keep the server's cache key stable and contain all of today. */
function getPlannedRange() {
  const utcMidnight = Math.floor(Date.now() / DAY) * DAY;
  return {
    from: new Date(utcMidnight - DAY).toISOString(),
    to: new Date(utcMidnight + MAX_PLANNED_DAYS * DAY).toISOString(),
  };
}

const shiftsApi = api
  .enhanceEndpoints({ addTagTypes: ['Shifts'] })
  .injectEndpoints({
    endpoints: build => ({
      plannedShifts: build.query({
        ...defineAllPagesQuery('/duty-shifts', getPlannedRange),
        providesTags: ['Shifts'],
      }),
      saveShift: build.mutation(
        defineSaveMutation('/duty-shifts', CHANGED_TAGS),
      ),
      deleteShift: build.mutation(
        defineDeleteMutation('/duty-shifts', CHANGED_TAGS),
      ),
      previewRoster: build.mutation({
        query: ({ text, file }) =>
          file
            ? buildUploadRequest('POST', PREVIEW_URL, { file })
            : { url: PREVIEW_URL, method: 'POST', body: { text } },
        extraOptions: { inlineStatuses: [413, 422] },
      }),
      saveShiftBatch: build.mutation({
        query: body => ({ url: '/duty-shifts/batch', method: 'POST', body }),
        invalidatesTags: [...CHANGED_TAGS, 'Place'],
      }),
    }),
  });

export const {
  useSaveShiftMutation,
  useDeleteShiftMutation,
  usePreviewRosterMutation,
  useSaveShiftBatchMutation,
} = shiftsApi;

/** Loads `{items}`: every shift from today on, sorted by start. */
export const usePlannedShiftsQuery = () => shiftsApi.usePlannedShiftsQuery({});
