import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform, RefreshControl } from 'react-native';
import { createPushChannel } from '../push/pushChannel';
import { createConnectivity } from './connectivity';
import { links } from './links';
import { location } from './location';
import { createNotifier } from './notifier';
import { pickers } from './pickers';
import { readSettings } from './settings';
import { system } from './system';
import { createTokens } from './tokens';
import DatePicker from './views/DatePicker';
import Gradient from './views/Gradient';
import { createMap } from './views/createMap';

/** Implements the interface of DeviceContext with the `.env` values in `env`. */
export function createPhone(env) {
  const { serverUrl, mapboxToken } = readSettings(env);
  const notifier = createNotifier();
  return {
    serverUrl,
    platform: Platform.OS,
    storage: createAsyncStorage('civar'),
    // A separate database, so that clearing `storage` keeps the session.
    tokens: createTokens(createAsyncStorage('installation')),
    connectivity: createConnectivity(serverUrl),
    system,
    location,
    links,
    pickers,
    notifier,
    push: createPushChannel(serverUrl, notifier),
    views: {
      Gradient,
      RefreshControl,
      DatePicker,
      Map: createMap(mapboxToken),
    },
  };
}
