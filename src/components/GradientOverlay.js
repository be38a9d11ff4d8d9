import { StyleSheet } from 'react-native';
import { useDevice } from '../device/DeviceContext';

const BOTTOM_LEFT = { x: 0, y: 1 };
const TOP_RIGHT = { x: 1, y: 0 };
const TOP_LEFT = { x: 0, y: 0 };

/** A gradient that fills its parent, vertical unless `horizontal` is set. */
export default function GradientOverlay({
  colors,
  locations,
  horizontal,
  style,
}) {
  const { Gradient } = useDevice().views;
  return (
    <Gradient
      colors={colors}
      locations={locations}
      start={TOP_LEFT}
      end={horizontal ? TOP_RIGHT : BOTTOM_LEFT}
      style={[StyleSheet.absoluteFill, styles.passThrough, style]}
    />
  );
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'none' },
});
