import { Platform, StyleSheet, Text } from 'react-native';
import i18n from '../i18n';
import { useTheme } from '../styles/theme';
import { FONTS, VARIANTS } from '../styles/typography';

/**
 * The app's Text. `variant` and `font` are typography tokens, `color` is a
 * colour token and `heading` is an ARIA level. A null `variant` inherits the
 * parent's.
 */
export default function ThemedText({
  variant = 'body',
  color = 'ink',
  font,
  lines,
  center,
  heading,
  style,
  children,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <Text
      numberOfLines={lines}
      maxFontSizeMultiplier={2}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      // Unlike View, a native Text does not map aria-live.
      {...(Platform.OS === 'android' && {
        accessibilityLiveRegion: props['aria-live'],
      })}
      {...props}
      style={[
        styles[variant],
        { color: colors[color] },
        FONTS[font],
        center && styles.center,
        style,
      ]}
    >
      {variant === 'overline'
        ? children.toLocaleUpperCase(i18n.language)
        : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  ...VARIANTS,
  center: { textAlign: 'center' },
});
