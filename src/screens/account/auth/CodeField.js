import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CODE_LENGTH } from '@civar/domain/schemas/account';
import HelperText from '../../../components/form/HelperText';
import ThemedTextInput from '../../../components/form/ThemedTextInput';
import ThemedText from '../../../components/ThemedText';
import { RADIUS } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

/** Digits appended to a complete `previousCode` start a new code. */
function parseCode(text, previousCode) {
  const digits = text.replace(/\D/g, '');
  const isAppended =
    digits.length > CODE_LENGTH &&
    digits.slice(0, CODE_LENGTH) === previousCode;
  const start = isAppended ? CODE_LENGTH : 0;
  return digits.slice(start, start + CODE_LENGTH);
}

/**
 * The `code` field of `form`, one box per digit. A single invisible input
 * covers the boxes, so paste, autofill and screen readers work.
 */
export default function CodeField({ form, onComplete }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'code',
  });
  const [isFocused, setFocused] = useState(false);
  const activeIndex = Math.min(field.value.length, CODE_LENGTH - 1);

  function handleChange(text) {
    const code = parseCode(text, field.value);
    field.onChange(code);
    if (code.length === CODE_LENGTH && code !== field.value) {
      onComplete();
    }
  }

  return (
    <View>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                isFocused && index === activeIndex && styles.active,
                fieldState.error && styles.invalid,
              ]}
            >
              <ThemedText variant="headline" maxFontSizeMultiplier={1.4}>
                {field.value[index]}
              </ThemedText>
            </View>
          ))}
        </View>
        <ThemedTextInput
          ref={field.ref}
          aria-label={t('auth.code.label', { length: CODE_LENGTH })}
          aria-invalid={fieldState.invalid}
          value={field.value}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          onChangeText={handleChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
        />
      </View>
      <HelperText error={fieldState.error?.message} />
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    boxes: { flexDirection: 'row', gap: 8 },
    box: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      height: 56,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: colors.outline,
    },
    active: {
      borderWidth: 1.5,
      borderColor: colors.link,
      backgroundColor: colors.tint,
    },
    invalid: { borderColor: colors.bad },
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    input: {
      position: 'absolute',
      inset: 0,
      opacity: 0.02,
      color: 'transparent',
    },
  }),
);
