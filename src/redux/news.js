import { selectHome } from '../api/home';
import {
  articleEndpoint,
  articlesEndpoint,
  authorsEndpoint,
} from '../api/news';
import { flattenPages } from '../api/pagination';
import { selectReadingHistory, selectSavedArticles } from './slices/reading';

// Selectors and thunks for offline reading.

const OFFLINE_HISTORY_LENGTH = 20;
const PREFETCH_OPTIONS = { subscribe: false, forceRefetch: true };

/** Selects `{id, updated_at}` of the newest articles, once Home has loaded. */
export const selectLatestArticles = state => selectHome(state)?.latest_articles;

/** True if the article `id` is among the newest or the last opened. */
export const selectIsArticleRecent = (state, id) =>
  selectReadingHistory(state)
    .slice(0, OFFLINE_HISTORY_LENGTH)
    .concat(selectLatestArticles(state) ?? [])
    .some(article => article.id === id);

export function selectListedAuthor(state, id) {
  const { data } = authorsEndpoint.select()(state);
  return data && flattenPages(data).find(author => author.id === id);
}

/** Fetches `articles` sequentially, to leave bandwidth for the open screen. */
const downloadArticles = articles => async dispatch => {
  for (const { id } of articles) {
    const { error } = await dispatch(
      articleEndpoint.initiate(id, PREFETCH_OPTIONS),
    );
    if (error && error.status !== 404) {
      return;
    }
  }
};

/** Fetches the saved and newest articles that are uncached or outdated. */
export const syncArticles = () => (dispatch, getState) => {
  const state = getState();
  const getCached = ({ id }) => articleEndpoint.select(id)(state).data;
  const missing = selectSavedArticles(state).filter(card => !getCached(card));
  const outdated = selectLatestArticles(state).filter(
    version => getCached(version)?.updated_at !== version.updated_at,
  );
  return dispatch(downloadArticles([...missing, ...outdated]));
};

export const prefetchNewsLists = () => dispatch => {
  dispatch(articlesEndpoint.initiate({ type: 'news' }, PREFETCH_OPTIONS));
  dispatch(articlesEndpoint.initiate({ type: 'story' }, PREFETCH_OPTIONS));
  dispatch(authorsEndpoint.initiate(undefined, PREFETCH_OPTIONS));
};

export const refreshSavedArticles = () => (dispatch, getState) =>
  dispatch(downloadArticles(selectSavedArticles(getState())));
