import { Animated, StyleSheet, View } from 'react-native';
import { usePopStyle } from '../hooks/useAnimation';
import { RADIUS, MIN_TOUCH_SIZE } from '../styles/metrics';
import { createThemedStyles } from '../styles/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const ICON_COLORS = { plain: 'ink', round: 'onCover', tonal: 'link' };

function PoppingIcon({ active, ...iconProps }) {
  return (
    <Animated.View style={usePopStyle(active)}>
      <Icon {...iconProps} />
    </Animated.View>
  );
}

/**
 * Use `kind="round"` over images. `dot` shows an unread indicator. The icon
 * pops when `active` changes from false to true.
 */
export default function IconButton({
  icon,
  kind = 'plain',
  color = ICON_COLORS[kind],
  size = kind === 'tonal' ? 20 : 24,
  dot,
  active,
  style,
  ...props
}) {
  const styles = useStyles();
  const IconComponent = active === undefined ? Icon : PoppingIcon;
  return (
    <Touchable {...props} style={[styles.button, styles[kind], style]}>
      <IconComponent
        active={active}
        name={icon}
        size={size}
        color={props.disabled ? 'outline' : color}
      />
      {dot && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center' },
    round: {
      borderRadius: MIN_TOUCH_SIZE / 2,
      backgroundColor: colors.onCoverFill,
    },
    tonal: { borderRadius: RADIUS.control, backgroundColor: colors.tint },
    dot: {
      position: 'absolute',
      top: 8,
      right: 8,
      width: 12,
      height: 12,
      borderRadius: 6,
      borderWidth: 2,
      borderColor: colors.surface,
      backgroundColor: colors.signFill,
    },
  }),
);
