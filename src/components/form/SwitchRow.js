import { Animated, StyleSheet, View } from 'react-native';
import { useAnimatedTarget } from '../../hooks/useAnimation';
import { interpolateRange } from '../../styles/motion';
import { createThemedStyles } from '../../styles/theme';
import Icon from '../Icon';
import ListRow from '../ListRow';

/** The switch graphic only. The parent handles the press. */
export function SwitchIndicator({ on }) {
  const styles = useStyles();
  const translateX = interpolateRange(
    useAnimatedTarget(Number(on), 180),
    0,
    20,
  );
  return (
    <View style={[styles.track, on && styles.on]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]}>
        {on && <Icon name="check" size={16} color="onCover" />}
      </Animated.View>
    </View>
  );
}

/** A `ListRow` with the switch role; the whole row is the touch target. */
export default function SwitchRow({ value, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      label={rowProps.title}
      aria-checked={value}
      chevron={false}
      trailing={<SwitchIndicator on={value} />}
      onPress={() => onChange(!value)}
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    track: {
      width: 50,
      padding: 2,
      borderRadius: 15,
      backgroundColor: colors.outline,
    },
    on: { backgroundColor: colors.action },
    thumb: {
      width: 26,
      height: 26,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 13,
      backgroundColor: colors.onCoverFill,
    },
  }),
);
