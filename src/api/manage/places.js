import { api } from '../api';
import { defineDeleteMutation, defineSaveMutation } from './mutations';
import { definePaginatedQuery } from '../pagination';

const getPlaceTags = id => ['ManagedPlaces', 'Home', { type: 'Place', id }];

const managedPlacesApi = api
  .enhanceEndpoints({ addTagTypes: ['ManagedPlaces', 'ManagedPlace'] })
  .injectEndpoints({
    endpoints: build => ({
      managedPlaces: build.infiniteQuery({
        ...definePaginatedQuery(params => ({ url: '/manage/places', params })),
        providesTags: ['ManagedPlaces'],
      }),
      managedPlace: build.query({
        query: id => `/manage/places/${id}`,
        providesTags: ['ManagedPlace'],
      }),
      savePlace: build.mutation(
        defineSaveMutation('/places', ({ id }) => [
          ...getPlaceTags(id),
          'ManagedPlace',
        ]),
      ),
      deletePlace: build.mutation(
        defineDeleteMutation('/places', getPlaceTags),
      ),
      replaceOwners: build.mutation({
        query: ({ id, ...body }) => ({
          url: `/places/${id}/owners`,
          method: 'PUT',
          body,
        }),
        extraOptions: { inlineStatuses: [422] },
        invalidatesTags: ['ManagedPlace'],
      }),
      geocodeAddress: build.mutation({
        query: address => ({
          url: '/geocode',
          method: 'POST',
          body: { address },
        }),
        extraOptions: { inlineStatuses: [422] },
      }),
    }),
  });

export const {
  useManagedPlacesInfiniteQuery,
  useManagedPlaceQuery,
  useSavePlaceMutation,
  useDeletePlaceMutation,
  useReplaceOwnersMutation,
  useGeocodeAddressMutation,
} = managedPlacesApi;
