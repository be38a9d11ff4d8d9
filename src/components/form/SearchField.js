import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { FONTS } from '../../styles/typography';
import Icon from '../Icon';
import IconButton from '../IconButton';
import ThemedTextInput from './ThemedTextInput';

/** A single-line search input with a clear button. */
export default function SearchField({
  label,
  value,
  onChangeText,
  onFocus,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);

  function handleFocus() {
    setFocused(true);
    onFocus?.();
  }

  return (
    <View style={[styles.box, focused && styles.focused, style]}>
      <Icon name="magnify" size={20} color="muted" />
      <ThemedTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChangeText}
        onFocus={handleFocus}
        onBlur={() => setFocused(false)}
        style={!value && styles.blank}
        {...inputProps}
      />
      {Boolean(value) && (
        <IconButton
          icon="close-circle"
          size={20}
          color="muted"
          label={t('common.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingLeft: 12,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.link },
    blank: FONTS.regular,
  }),
);
