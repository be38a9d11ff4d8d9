import { api } from './api';
import { defineAllPagesQuery } from './allPages';

const placesApi = api.injectEndpoints({
  endpoints: build => ({
    categoryPlaces: build.query(
      defineAllPagesQuery('/places', ({ slug }) => ({ category: slug })),
    ),
    place: build.query({
      query: id => `/places/${encodeURIComponent(id)}`,
      providesTags: (_place, _error, id) => [{ type: 'Place', id }],
    }),
  }),
});

export const { usePlaceQuery } = placesApi;

/** Fetches all place cards of one category. */
export const categoryPlacesEndpoint = placesApi.endpoints.categoryPlaces;
