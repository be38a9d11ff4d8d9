import { StyleSheet, View } from 'react-native';
import Icon from './Icon';
import Touchable from './Touchable';
import ThemedText from './ThemedText';

/**
 * A list row: `icon` or `leading`, then `title`, `hint` and `children`, then
 * `trailing`. With `onPress` it is pressable and shows a chevron. `flush` removes
 * the padding, for a row inside a padded container.
 */
export default function ListRow({
  icon,
  leading,
  title,
  titleVariant = 'title',
  color,
  hint,
  trailing,
  chevron = true,
  flush,
  children,
  style,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container {...props} style={[styles.row, flush && styles.flush, style]}>
      {icon ? <Icon name={icon} color={color ?? 'link'} /> : leading}
      <View style={styles.text}>
        <ThemedText variant={titleVariant} color={color} lines={3}>
          {title}
        </ThemedText>
        {Boolean(hint) && (
          <ThemedText variant="meta" color="muted" lines={3}>
            {hint}
          </ThemedText>
        )}
        {children}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
      {props.onPress && chevron && <Icon name="chevron-right" color="muted" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  flush: { paddingHorizontal: 0, paddingVertical: 0 },
  text: { flex: 1, gap: 2 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
