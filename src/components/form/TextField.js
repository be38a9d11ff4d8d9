import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useAnimatedTarget } from '../../hooks/useAnimation';
import { RADIUS } from '../../styles/metrics';
import { interpolateRange } from '../../styles/motion';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { FONTS } from '../../styles/typography';
import Icon from '../Icon';
import ThemedText from '../ThemedText';
import HelperText from './HelperText';
import ThemedTextInput from './ThemedTextInput';

/**
 * A text input with a floating label, for use on the surface colour. `error` is
 * a field error code. `limit` shows a character count without truncating. Other
 * props go to the TextInput.
 */
export default function TextField({
  label,
  value,
  icon,
  trailing,
  error,
  hint,
  limit,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const floating = focused || Boolean(value);
  const labelProgress = useAnimatedTarget(Number(floating), 200);
  const accent = (error && 'bad') || (focused && 'link');
  const transform = [
    { translateX: interpolateRange(labelProgress, icon ? 32 : 0, 0) },
    { translateY: interpolateRange(labelProgress, 0, -28) },
    { scale: interpolateRange(labelProgress, 1, 0.8) },
  ];

  return (
    <View style={style}>
      <View style={styles.box}>
        <View
          style={[
            styles.border,
            accent && [styles.accent, { borderColor: colors[accent] }],
          ]}
        />
        {icon && <Icon name={icon} size={20} color={accent || 'muted'} />}
        <ThemedTextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          {...inputProps}
          placeholder={floating ? inputProps.placeholder : undefined}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[inputProps.multiline && styles.multiline, inputStyle]}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
        <Animated.View aria-hidden style={[styles.label, { transform }]}>
          <ThemedText
            color={accent || 'muted'}
            font={floating ? 'bold' : 'regular'}
            lines={1}
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </ThemedText>
        </Animated.View>
      </View>
      <HelperText
        error={error}
        hint={hint}
        count={limit && `${value.length} / ${limit}`}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      minHeight: 56,
      marginTop: 4,
      paddingHorizontal: 16,
    },
    // A separate view, so that changing the border width causes no layout
    // shift.
    border: {
      position: 'absolute',
      inset: 0,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: colors.outline,
      pointerEvents: 'none',
    },
    accent: { borderWidth: 1.5 },
    multiline: {
      minHeight: 116,
      paddingTop: 16,
      paddingBottom: 16,
      ...FONTS.regular,
      lineHeight: 22,
      textAlignVertical: 'top',
    },
    trailing: { marginRight: -10 },
    label: {
      position: 'absolute',
      top: 17,
      left: 12,
      maxWidth: '88%',
      paddingHorizontal: 4,
      transformOrigin: 'left center',
      backgroundColor: colors.surface,
      pointerEvents: 'none',
    },
  }),
);
