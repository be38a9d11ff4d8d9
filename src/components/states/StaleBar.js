import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectOnline } from '../../api/api';
import { GUTTER } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import TextLink from '../TextLink';
import ThemedText from '../ThemedText';

/** Shown above cached data when the device is online but the refetch failed. */
export default function StaleBar({ query }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!useSelector(selectOnline) || !query.isError) {
    return null;
  }
  return (
    <View role="status" aria-live="polite" style={styles.bar}>
      <ThemedText variant="meta" font="bold" color="warn" style={styles.text}>
        {t('states.stale')}
      </ThemedText>
      <TextLink label={t('common.retry')} onPress={() => query.refetch()} />
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingHorizontal: GUTTER,
      backgroundColor: colors.warnFill,
    },
    text: { flex: 1 },
  }),
);
