import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectOnline } from '../../api/api';
import { useTheme } from '../../styles/theme';
import Icon from '../Icon';
import ThemedText from '../ThemedText';

export default function OfflineBar() {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  // In the dark theme `ink` is near white, which would glare at night.
  const [fill, color] = dark ? ['line', 'ink'] : ['ink', 'surface'];
  if (useSelector(selectOnline)) {
    return null;
  }
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.bar, { backgroundColor: colors[fill] }]}
    >
      <Icon name="cloud-off-outline" size={16} color={color} />
      <ThemedText variant="meta" font="bold" color={color} style={styles.text}>
        {t('states.offline')}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 32,
    paddingHorizontal: 12,
  },
  text: { flexShrink: 1 },
});
