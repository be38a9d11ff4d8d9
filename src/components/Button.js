import { Animated, StyleSheet } from 'react-native';
import { useAnimatedValue } from '../hooks/useAnimation';
import { RADIUS, MIN_TOUCH_SIZE } from '../styles/metrics';
import { createSpring, useReducedMotion } from '../styles/motion';
import { createThemedStyles } from '../styles/theme';
import Icon from './Icon';
import Spinner from './states/Spinner';
import Touchable from './Touchable';
import ThemedText from './ThemedText';

const AnimatedTouchable = Animated.createAnimatedComponent(Touchable);

const TEXT_COLORS = {
  primary: 'onBrand',
  tonal: 'link',
  secondary: 'ink',
  danger: 'bad',
  disabled: 'muted',
};

/** `name` overrides `label` as the accessibility label. */
export default function Button({
  label,
  name = label,
  kind = 'primary',
  icon,
  compact,
  busy,
  disabled,
  style,
  ...props
}) {
  const styles = useStyles();
  const scale = useAnimatedValue(1);
  const reduced = useReducedMotion();
  const variant = disabled ? 'disabled' : kind;
  const color = TEXT_COLORS[variant];
  const createScaleHandler = size => () =>
    !reduced && createSpring(scale, size).start();

  return (
    <AnimatedTouchable
      label={name}
      disabled={disabled || busy}
      aria-busy={busy}
      onPressIn={createScaleHandler(0.95)}
      onPressOut={createScaleHandler(1)}
      {...props}
      style={[
        styles.button,
        styles[variant],
        compact && styles.compact,
        style,
        { transform: [{ scale }] },
      ]}
    >
      {busy && <Spinner color={color} />}
      {icon && !busy && (
        <Icon name={icon} size={compact ? 18 : 22} color={color} />
      )}
      <ThemedText
        variant={compact ? 'strong' : 'button'}
        color={color}
        center
        style={styles.label}
      >
        {label}
      </ThemedText>
    </AnimatedTouchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      minHeight: 56,
      paddingHorizontal: 15,
      paddingVertical: 3,
      borderWidth: 1,
      borderColor: 'transparent',
      borderRadius: RADIUS.control,
    },
    compact: { minHeight: MIN_TOUCH_SIZE, gap: 6, paddingHorizontal: 9 },
    label: { flexShrink: 1 },
    primary: { backgroundColor: colors.action },
    tonal: { backgroundColor: colors.tint },
    secondary: {
      backgroundColor: colors.surface,
      borderColor: colors.outline,
    },
    danger: { backgroundColor: colors.badFill },
    disabled: { backgroundColor: colors.sunken },
  }),
);
