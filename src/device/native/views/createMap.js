import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import PinMap from './PinMap';

// Android never reports a map that fails to load, and iOS reports every missing
// tile, so on both a failure is a map that has not loaded in time.
const LOAD_TIMEOUT_MS = 15_000;

/** The device's Map, or null with no token: Mapbox would crash without one. */
export function createMap(token) {
  if (!token) {
    return null;
  }

  // Started by the first map rather than at launch, since switching telemetry
  // off makes Android build a hidden map, which also needs the token.
  let initialization;
  const initializeMapbox = () =>
    (initialization ??= setAccessToken(token).then(() =>
      setTelemetryEnabled(false),
    ));

  return function DeviceMap({ onFail, style, ...props }) {
    const [ready, setReady] = useState(false);
    const [loaded, setLoaded] = useState(false);
    const reportFailure = useEffectEvent(() => onFail?.());

    useEffect(() => {
      // A failed initialisation is reported by the load timeout.
      initializeMapbox().then(
        () => setReady(true),
        () => {},
      );
    }, []);

    useEffect(() => {
      if (!loaded) {
        const timer = setTimeout(() => reportFailure(), LOAD_TIMEOUT_MS);
        return () => clearTimeout(timer);
      }
    }, [loaded]);

    return (
      <View style={style}>
        {ready && <PinMap {...props} onLoad={() => setLoaded(true)} />}
      </View>
    );
  };
}
