import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../styles/theme';

export const PIN_TIP = { x: 0.5, y: 1 };

/** Uses only views, because Mapbox snapshots the pin before images or fonts load. */
export default function MapPin() {
  const { colors } = useTheme();
  return (
    <View collapsable={false} style={styles.frame}>
      <View
        style={[
          styles.drop,
          { backgroundColor: colors.brand, borderColor: colors.onBrand },
        ]}
      >
        <View style={[styles.dot, { backgroundColor: colors.onBrand }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
  },
  drop: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 16,
    borderBottomRightRadius: 2,
    transform: [{ rotate: '45deg' }],
  },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
