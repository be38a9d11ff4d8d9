import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toBodyNeedles, toNeedles } from '@civar/domain/search';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Section from '../../components/layout/Section';
import ThemedText from '../../components/ThemedText';
import HighlightedText from './HighlightedText';
import { ArticleResult, EventResult, PlaceResult } from './resultRows';

const ROW_COMPONENTS = {
  places: PlaceResult,
  events: EventResult,
  articles: ArticleResult,
};

/** One group of results with `terms` highlighted. Renders nothing if empty. */
export default function ResultGroup({ group, items, terms }) {
  const { t } = useTranslation();
  const Row = ROW_COMPONENTS[group];
  if (items.length === 0) {
    return null;
  }
  return (
    <Section
      title={t(`search.groups.${group}`)}
      badge={<Badge label={String(items.length)} style={styles.count} />}
    >
      <Card divided>
        {items.map(item => (
          <Row
            key={item.id}
            item={item}
            title={
              <HighlightedText
                text={item.name ?? item.title}
                needles={toNeedles(terms)}
              />
            }
          >
            {Boolean(item.match_excerpt) && (
              <ThemedText variant="meta" color="muted" lines={2}>
                <HighlightedText
                  text={item.match_excerpt}
                  needles={toBodyNeedles(terms, group)}
                />
              </ThemedText>
            )}
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  count: { alignSelf: 'center' },
});
