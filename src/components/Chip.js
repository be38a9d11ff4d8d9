import { StyleSheet } from 'react-native';
import { RADIUS } from '../styles/metrics';
import { createThemedStyles } from '../styles/theme';
import Icon from './Icon';
import Touchable from './Touchable';
import ThemedText from './ThemedText';

/** A filter toggle. Pass `role="radio"` when it is part of a radio group. */
export default function Chip({ label, icon, selected, style, ...props }) {
  const styles = useStyles();
  const iconName = selected ? 'check' : icon;
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={selected}
      {...props}
      style={[styles.chip, selected && styles.selected, style]}
    >
      {iconName && <Icon name={iconName} size={18} />}
      <ThemedText variant="label">{label}</ThemedText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: 10,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: colors.line,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.brand, backgroundColor: colors.tint },
  }),
);
