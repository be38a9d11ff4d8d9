import { StyleSheet } from 'react-native';
import Icon from './Icon';
import Touchable from './Touchable';
import ThemedText from './ThemedText';

/** A text button with an optional leading `icon` or trailing chevron (`more`). */
export default function TextLink({ label, name, icon, more, style, ...props }) {
  const color = props.disabled ? 'muted' : 'link';
  return (
    <Touchable label={name ?? label} {...props} style={[styles.link, style]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <ThemedText variant="label" color={color} style={styles.label}>
        {label}
      </ThemedText>
      {more && <Icon name="chevron-right" size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  label: { flexShrink: 1 },
});
