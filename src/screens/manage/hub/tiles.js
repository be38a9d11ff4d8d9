import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import ThemedText from '../../../components/ThemedText';
import { useDates } from '../../../hooks/useDates';

/** Returns a tile width whose label area grows with the system's text size. */
function useMinWidth({ fixedWidth, labelWidth }) {
  return fixedWidth + labelWidth * useWindowDimensions().fontScale;
}

export function WaitingTile({ entry, summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const minWidth = useMinWidth({ fixedWidth: 24, labelWidth: 64 });
  const count = entry.getCount(summary);
  return (
    <Card
      label={`${t(entry.title)}: ${count}`}
      onPress={() => navigation.navigate(...entry.route)}
      style={[styles.waiting, { minWidth }]}
    >
      <View style={styles.figure}>
        <ThemedText variant="display" color={count > 0 ? 'ink' : 'muted'}>
          {count}
        </ThemedText>
        <IconTile icon={entry.icon} tone={entry.tone} size={36} />
      </View>
      <ThemedText variant="meta" font="bold">
        {t(entry.title)}
      </ThemedText>
    </Card>
  );
}

export function ContentTile({ entry, summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const minWidth = useMinWidth({ fixedWidth: 76, labelWidth: 84 });
  const hint = entry.getHint(summary, t, useDates());
  return (
    <Card
      label={`${t(entry.title)}: ${hint}`}
      onPress={() => navigation.navigate(...entry.route)}
      style={[styles.content, { minWidth }]}
    >
      <IconTile icon={entry.icon} tone={entry.tone} size={40} />
      <View style={styles.text}>
        <ThemedText variant="strong">{t(entry.title)}</ThemedText>
        <ThemedText variant="meta" color="muted">
          {hint}
        </ThemedText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  waiting: { flexGrow: 1, flexBasis: '28%', gap: 8, padding: 12 },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  content: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 14,
  },
  text: { flex: 1 },
});
