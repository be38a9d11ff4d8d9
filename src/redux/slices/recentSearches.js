import { createSlice } from '@reduxjs/toolkit';
import { foldText } from '@civar/domain/text';
import { signedOut } from './session';

const MAX_RECENT_SEARCHES = 10;

const isPrefixOf = (prefix, query) =>
  foldText(query).startsWith(foldText(prefix));

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState: { queries: [] },
  reducers: {
    // Each pause in typing or deleting is a search, so of consecutive queries
    // where one is a prefix of the other, only the longer is kept.
    searchRecorded(state, { payload: query }) {
      const [latest, ...older] = state.queries;
      if (latest && isPrefixOf(query, latest)) {
        return;
      }
      const kept = latest && isPrefixOf(latest, query) ? older : state.queries;
      state.queries = [
        query,
        ...kept.filter(other => foldText(other) !== foldText(query)),
      ].slice(0, MAX_RECENT_SEARCHES);
    },
    searchRemoved(state, { payload: query }) {
      state.queries = state.queries.filter(other => other !== query);
    },
    searchesCleared(state) {
      state.queries = [];
    },
  },
  extraReducers: builder =>
    builder.addCase(signedOut, state => {
      state.queries = [];
    }),
});

export const { searchRecorded, searchRemoved, searchesCleared } =
  recentSearchesSlice.actions;
