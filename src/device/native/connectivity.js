import NetInfo from '@react-native-community/netinfo';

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
      return NetInfo.addEventListener(state => {
        const online = isOnline(state);
        if (online !== last) {
          last = online;
          listener(online);
        }
      });
    },
  };
}
