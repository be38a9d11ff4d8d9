import { api } from '../api/api';
import { selectCardsById, selectCategoryPlaces } from './guide';

/** Updates a cached card's rating without waiting for its category to reload. */
export const patchCardRating = (placeId, summary) => (dispatch, getState) => {
  const card = selectCardsById(getState()).get(placeId);
  if (!card || !summary) {
    return;
  }
  const { rating_avg, rating_count } = summary;
  if (card.rating_avg === rating_avg && card.rating_count === rating_count) {
    return;
  }
  const category = { id: card.category_id };
  const { items } = selectCategoryPlaces(getState(), category).data;
  dispatch(
    api.util.updateQueryData('categoryPlaces', category, list => {
      list.items[items.indexOf(card)] = { ...card, rating_avg, rating_count };
      // The list no longer matches a server version, so the next sync reloads it.
      list.version = null;
    }),
  );
};
