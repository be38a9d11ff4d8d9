import { guideScreens } from '../screens/guide/screens';

/** Screens of the root stack, by route name. */
export const SCREENS = {
  ...guideScreens,
};
