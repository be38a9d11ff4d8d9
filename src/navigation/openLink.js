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

/** Navigates to the screen for a civar:// `url`. Ignores any other URL. */
export function openLink(navigation, url) {
  const path = APP_LINK.exec(url)?.[1];
  const route = path && getStateFromPath(path, LINKED_SCREENS)?.routes[0];
  if (route) {
    navigation.navigate(route.name, route.params);
  }
}
