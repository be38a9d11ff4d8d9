import { Animated, StyleSheet, View } from 'react-native';
import { interpolateRange } from '../../../styles/motion';
import { createThemedStyles } from '../../../styles/theme';

/** `progress` is an Animated.Value from 0 to 1. */
export default function ProgressLine({ progress }) {
  const styles = useStyles();
  const scaleX = interpolateRange(progress, 0, 1);
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.fill, { transform: [{ scaleX }] }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    track: { height: 3, backgroundColor: colors.line },
    fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.brand },
  }),
);
