import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectOnline } from '../../api/api';
import { createThemedStyles } from '../../styles/theme';
import Icon from '../Icon';
import ThemedText from '../ThemedText';

export default function OfflineBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useSelector(selectOnline)) {
    return null;
  }
  return (
    <View role="status" aria-live="polite" style={styles.bar}>
      <Icon name="cloud-off-outline" size={16} color="surface" />
      <ThemedText
        variant="meta"
        font="bold"
        color="surface"
        style={styles.text}
      >
        {t('states.offline')}
      </ThemedText>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      minHeight: 32,
      paddingHorizontal: 12,
      backgroundColor: colors.ink,
    },
    text: { flexShrink: 1 },
  }),
);
