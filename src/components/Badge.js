import { StyleSheet, View } from 'react-native';
import { getFillColor } from '../styles/colors';
import { RADIUS } from '../styles/metrics';
import { useTheme } from '../styles/theme';
import Icon from './Icon';
import ThemedText from './ThemedText';

export default function Badge({ tone = 'muted', icon, label, style }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: getFillColor(colors, tone) },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={14} color={tone} />}
      <ThemedText variant="badge" color={tone} style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADIUS.badge,
  },
  label: { flexShrink: 1 },
});
