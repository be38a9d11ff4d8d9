import { getStateFromPath } from '@react-navigation/native';
import { APP_SCHEME } from '@civar/domain/links';

const LINKED_SCREENS = {
  screens: {
    Pharmacies: 'duty',
    Place: 'places/:id',
    Event: 'events/:id',
    Article: 'articles/:id',
    Author: 'authors/:id',
  },
};

const APP_LINK = new RegExp(`^${APP_SCHEME}([\\w/-]+)`, 'i');

/** Returns the route `{name, params}` of a civar:// `url`, or undefined. */
export function parseAppLink(url) {
  const path = APP_LINK.exec(url)?.[1];
  return path && getStateFromPath(path, LINKED_SCREENS)?.routes[0];
}

/** Navigates to the screen for a civar:// `url`. Ignores any other URL. */
export function openLink(navigation, url) {
  const route = parseAppLink(url);
  if (route) {
    navigation.navigate(route.name, route.params);
  }
}
