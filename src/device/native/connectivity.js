import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// NetInfo says null for "not known yet".
const isOnline = state =>
  state.isConnected !== false && state.isInternetReachable !== false;

/** Online means that our server answers. NetInfo would otherwise ask Google's. */
export function createConnectivity(serverUrl) {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/api/ping`,
    reachabilityMethod: 'HEAD',
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      let last;
      const unsubscribe = NetInfo.addEventListener(state => {
        const online = isOnline(state);
        if (online !== last) {
          last = online;
          listener(online);
        }
      });
      // A probe that was suspended with the app would time out as offline.
      const appState = AppState.addEventListener('change', state => {
        if (state === 'active') {
          NetInfo.refresh();
        }
      });
      return () => {
        unsubscribe();
        appState.remove();
      };
    },
  };
}
