import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP, MIN_TOUCH_SIZE } from '../../styles/metrics';
import TextLink from '../TextLink';
import ThemedText from '../ThemedText';

/** A titled section with an optional `badge`, `note` or "See all" link. */
export default function Section({
  title,
  leading,
  badge,
  note,
  onSeeAll,
  style,
  children,
}) {
  const { t } = useTranslation();
  return (
    <View style={style}>
      <View style={styles.head}>
        <View style={styles.heading}>
          {leading}
          <ThemedText variant="section" heading={2} style={styles.title}>
            {title}
          </ThemedText>
          {badge}
        </View>
        {Boolean(note) && (
          <ThemedText variant="meta" color="muted">
            {note}
          </ThemedText>
        )}
        {onSeeAll && (
          <TextLink
            more
            label={t('common.seeAll')}
            name={`${t('common.seeAll')}: ${title}`}
            onPress={onSeeAll}
          />
        )}
      </View>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
  },
  heading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flexShrink: 1 },
  body: { gap: CARD_GAP },
});
