import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useManageSummaryQuery } from '../../../api/manage/summary';
import Badge from '../../../components/Badge';
import Screen from '../../../components/layout/Screen';
import { ScreenScroll } from '../../../components/layout/scrollViews';
import Section from '../../../components/layout/Section';
import QueryView from '../../../components/states/QueryView';
import { useProfile } from '../../../hooks/useProfile';
import CoverageCard from '../roster/CoverageCard';
import { CONTENT_ENTRIES, WAITING_ENTRIES } from './entries';
import { ContentTile, WaitingTile } from './tiles';

function TileSection({ title, entries, Tile, summary }) {
  const { role } = useProfile();
  const visibleEntries = entries.filter(({ roles }) => roles.includes(role));
  if (visibleEntries.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <View style={styles.grid}>
        {visibleEntries.map(entry => (
          <Tile key={entry.title} entry={entry} summary={summary} />
        ))}
      </View>
    </Section>
  );
}

export default function HubScreen() {
  const { t } = useTranslation();
  const { role } = useProfile();
  const query = useManageSummaryQuery();
  const { refetch } = query;
  const isFocused = useIsFocused();

  // Any editor opened from here may have changed a count.
  useEffect(() => {
    if (isFocused) {
      refetch();
    }
  }, [isFocused, refetch]);

  return (
    <Screen
      title={t('manage.title')}
      trailing={
        <Badge
          tone="plum"
          icon="shield-account-outline"
          label={t(`manage.roles.${role}`)}
        />
      }
    >
      <QueryView query={query}>
        {summary => (
          <ScreenScroll onRefresh={refetch} contentStyle={styles.content}>
            {summary.roster && <CoverageCard roster={summary.roster} />}
            <TileSection
              title={t('manage.hub.waiting')}
              entries={WAITING_ENTRIES}
              Tile={WaitingTile}
              summary={summary}
            />
            <TileSection
              title={t('manage.hub.content')}
              entries={CONTENT_ENTRIES}
              Tile={ContentTile}
              summary={summary}
            />
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
