import { StyleSheet, TextInput } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { FONTS } from '../../styles/typography';

/** An unframed TextInput with the theme applied. The parent indicates focus. */
export default function ThemedTextInput({ style, ...props }) {
  const { colors, dark } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      selectionColor={colors.brand}
      keyboardAppearance={dark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      {...props}
      style={[styles.input, { color: colors.ink }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    ...FONTS.bold,
    fontSize: 16,
  },
});
