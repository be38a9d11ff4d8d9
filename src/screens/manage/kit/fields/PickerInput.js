import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import HelperText from '../../../../components/form/HelperText';
import Icon from '../../../../components/Icon';
import IconButton from '../../../../components/IconButton';
import ThemedText from '../../../../components/ThemedText';
import Touchable from '../../../../components/Touchable';
import { RADIUS } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';

/**
 * A button styled as a `TextField` that shows `text` and opens a picker. `name`
 * overrides `label` as the accessibility label. `onClear` adds a clear button.
 */
export default function PickerInput({
  label,
  name = label,
  text,
  icon = 'chevron-down',
  error,
  isInvalid = Boolean(error),
  hint,
  onPress,
  onClear,
  style,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const canClear = Boolean(onClear && text);

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View style={style}>
      <Touchable
        label={text ? `${name}: ${text}` : name}
        onPress={openPicker}
        style={[
          styles.box,
          isInvalid && styles.invalid,
          canClear && styles.clearable,
        ]}
      >
        {Boolean(text) && (
          <ThemedText
            variant="badge"
            color={isInvalid ? 'bad' : 'muted'}
            lines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.label}
          >
            {label}
          </ThemedText>
        )}
        <ThemedText
          variant={text ? 'title' : 'body'}
          color={text ? 'ink' : 'muted'}
          lines={2}
          style={styles.text}
        >
          {text || label}
        </ThemedText>
        {icon && !canClear && <Icon name={icon} size={20} color="muted" />}
      </Touchable>
      {canClear && (
        <IconButton
          icon="close-circle"
          size={20}
          color="muted"
          label={`${t('common.clear')}: ${name}`}
          onPress={onClear}
          style={styles.clear}
        />
      )}
      <HelperText error={error} hint={hint} />
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 4,
      minHeight: 56,
      marginTop: 4,
      paddingLeft: 15,
      paddingRight: 12,
      paddingVertical: 8,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: colors.outline,
    },
    invalid: { borderColor: colors.bad },
    clearable: { paddingRight: 48 },
    label: {
      position: 'absolute',
      top: -9,
      left: 11,
      paddingHorizontal: 4,
      backgroundColor: colors.surface,
    },
    text: { flex: 1 },
    clear: { position: 'absolute', top: 10, right: 2 },
  }),
);
