import { Camera, MapView, PointAnnotation, StyleURL } from '@rnmapbox/maps';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../../styles/theme';
import MapPin, { PIN_TIP } from './MapPin';

const STREET_ZOOM = 16;

/** A map with a fixed pin takes no gestures, so the page scrolls over it. */
export default function PinMap({ pin, label, onMovePin, onLoad }) {
  const { dark } = useTheme();
  const movable = Boolean(onMovePin);
  // A new array would pull the camera back to the pin on every render.
  const coordinate = useMemo(() => [pin.lng, pin.lat], [pin.lng, pin.lat]);

  function movePin({ geometry }) {
    const [lng, lat] = geometry.coordinates;
    onMovePin?.({ lat, lng });
  }

  // Mapbox's terms need its logo and its (i) button left on and tappable.
  return (
    <MapView
      style={styles.map}
      styleURL={dark ? StyleURL.Dark : StyleURL.Street}
      accessibilityLabel={label}
      surfaceView={false}
      scaleBarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      scrollEnabled={movable}
      zoomEnabled={movable}
      requestDisallowInterceptTouchEvent={movable}
      onPress={movePin}
      onDidFinishLoadingMap={onLoad}
    >
      <Camera
        defaultSettings={{
          centerCoordinate: coordinate,
          zoomLevel: STREET_ZOOM,
        }}
        centerCoordinate={coordinate}
        animationDuration={300}
      />
      <PointAnnotation
        id="pin"
        coordinate={coordinate}
        anchor={PIN_TIP}
        draggable={movable}
        onDragEnd={movePin}
      >
        <MapPin />
      </PointAnnotation>
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
