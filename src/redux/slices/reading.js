import { createSlice } from '@reduxjs/toolkit';
import { articleEndpoint } from '../../api/news';
import { signedOut } from './session';

const MAX_HISTORY_LENGTH = 500;

const toCard = ({
  id,
  type,
  title,
  cover_url,
  reading_minutes,
  published_at,
  author,
  image_sizes = {},
}) => ({
  id,
  type,
  title,
  cover_url,
  reading_minutes,
  published_at,
  author,
  image_paths: Object.keys(image_sizes),
});

const findById = (items, id) => items.find(item => item.id === id);

const omitById = (items, id) => items.filter(item => item.id !== id);

/** Reading state belongs to the device, so it needs no account. */
export const readingSlice = createSlice({
  name: 'reading',
  initialState: {
    textSize: 'medium',
    // Article cards, last saved first.
    savedArticles: [],
    // `{id, status, position}`, last opened first. `status` is 'started' or
    // 'finished'; `position` is the scroll offset over the article's height.
    history: [],
  },
  reducers: {
    textSizeChanged(state, { payload: textSize }) {
      state.textSize = textSize;
    },
    articleSaveToggled(state, { payload: article }) {
      state.savedArticles = findById(state.savedArticles, article.id)
        ? omitById(state.savedArticles, article.id)
        : [toCard(article), ...state.savedArticles];
    },
    articleOpened(state, { payload: id }) {
      state.history = [
        findById(state.history, id) ?? { id, status: 'started', position: 0 },
        ...omitById(state.history, id),
      ].slice(0, MAX_HISTORY_LENGTH);
    },
    readingPositionChanged(state, { payload: { id, position } }) {
      const entry = findById(state.history, id);
      if (entry) {
        entry.position = position;
      }
    },
    articleFinished(state, { payload: id }) {
      const entry = findById(state.history, id);
      if (entry) {
        entry.status = 'finished';
        entry.position = 0;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, state => {
        state.history = [];
      })
      .addMatcher(articleEndpoint.matchFulfilled, (state, { payload }) => {
        const card = findById(state.savedArticles, payload.id);
        if (card) {
          Object.assign(card, toCard(payload));
        }
      })
      .addMatcher(articleEndpoint.matchRejected, (state, { payload, meta }) => {
        if (payload?.status === 404) {
          const id = meta.arg.originalArgs;
          state.savedArticles = omitById(state.savedArticles, id);
        }
      }),
  selectors: {
    selectTextSize: state => state.textSize,
    selectSavedArticles: state => state.savedArticles,
    selectReadingHistory: state => state.history,
    selectIsArticleSaved: (state, id) =>
      Boolean(findById(state.savedArticles, id)),
    selectReadingStatus: (state, id) =>
      findById(state.history, id)?.status ?? null,
    selectReadingPosition: (state, id) =>
      findById(state.history, id)?.position ?? 0,
  },
});

export const {
  textSizeChanged,
  articleSaveToggled,
  articleOpened,
  readingPositionChanged,
  articleFinished,
} = readingSlice.actions;

export const {
  selectTextSize,
  selectSavedArticles,
  selectReadingHistory,
  selectIsArticleSaved,
  selectReadingStatus,
  selectReadingPosition,
} = readingSlice.selectors;
