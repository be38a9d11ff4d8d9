import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// NetInfo reports an unknown state as null.
const isOnline = state =>
  state.isConnected !== false && state.isInternetReachable !== false;

/** Probes `serverUrl` for reachability, instead of NetInfo's default Google URL. */
export function createConnectivity(serverUrl) {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/api/ping`,
    reachabilityMethod: 'HEAD',
    useNativeReachability: false,
  });

  return {
    subscribe(listener) {
      let wasOnline;
      const unsubscribe = NetInfo.addEventListener(state => {
        const online = isOnline(state);
        if (online !== wasOnline) {
          wasOnline = online;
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
