import { Animated, StyleSheet, View } from 'react-native';
import { useAnimatedTarget } from '../hooks/useAnimation';
import { useWidth } from '../hooks/useWidth';
import { RADIUS } from '../styles/metrics';
import { createThemedStyles } from '../styles/theme';
import Touchable from './Touchable';
import ThemedText from './ThemedText';

const INSET = 3;

/** Single selection among `options`, each `{value, label}`. */
export default function SegmentedControl({
  label,
  options,
  value,
  onChange,
  style,
}) {
  const styles = useStyles();
  const [width, onLayout] = useWidth();
  const index = useAnimatedTarget(
    options.findIndex(option => option.value === value),
    180,
  );
  const translateX = Animated.multiply(index, width / options.length);

  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={onLayout}
      style={[styles.track, style]}
    >
      {width > 0 && (
        <Animated.View
          style={[
            styles.thumb,
            {
              width: width / options.length - 2 * INSET,
              transform: [{ translateX }],
            },
          ]}
        />
      )}
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <ThemedText
            variant="label"
            color={option.value === value ? 'onBrand' : 'muted'}
            center
            maxFontSizeMultiplier={1.4}
          >
            {option.label}
          </ThemedText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      borderRadius: RADIUS.control,
      backgroundColor: colors.sunken,
    },
    thumb: {
      position: 'absolute',
      top: INSET,
      bottom: INSET,
      left: INSET,
      borderRadius: RADIUS.control - INSET,
      backgroundColor: colors.action,
    },
    segment: { flex: 1, justifyContent: 'center', paddingHorizontal: INSET },
  }),
);
