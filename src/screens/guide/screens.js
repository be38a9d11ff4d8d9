import PharmaciesScreen from '../pharmacies/PharmaciesScreen';
import PlaceScreen from './place/PlaceScreen';
import PlaceListScreen from './PlaceListScreen';
import SavedPlacesScreen from './SavedPlacesScreen';

/** These screens are also in each tab's stack, so the tab bar stays visible. */
export const listScreens = {
  PlaceList: PlaceListScreen,
  Pharmacies: PharmaciesScreen,
  SavedPlaces: SavedPlacesScreen,
};

export const guideScreens = {
  ...listScreens,
  Place: PlaceScreen,
};
