import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import Icon from '../Icon';
import Touchable from '../Touchable';
import ThemedText from '../ThemedText';

/** A bordered radio button with a label and an optional hint. */
export default function RadioOption({
  icon,
  label,
  hint,
  selected,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      {...props}
      style={[styles.option, selected && styles.selected, style]}
    >
      {icon && <Icon name={icon} />}
      <View style={styles.text}>
        <ThemedText variant="title">{label}</ThemedText>
        {Boolean(hint) && (
          <ThemedText variant="meta" color="muted">
            {hint}
          </ThemedText>
        )}
      </View>
      <Icon
        name={selected ? 'check-circle' : 'circle-outline'}
        size={20}
        color={selected ? 'link' : 'outline'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      minHeight: 56,
      paddingHorizontal: 12,
      paddingVertical: 8,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: colors.line,
    },
    selected: { borderColor: colors.brand, backgroundColor: colors.tint },
    text: { flex: 1 },
  }),
);
