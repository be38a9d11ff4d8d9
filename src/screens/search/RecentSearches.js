import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import { ScreenScroll } from '../../components/layout/scrollViews';
import Section from '../../components/layout/Section';
import ListRow from '../../components/ListRow';
import TextLink from '../../components/TextLink';
import {
  searchRemoved,
  searchesCleared,
} from '../../redux/slices/recentSearches';
import SearchNotice from './SearchNotice';

function RecentSearchRow({ query, onSelect }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <View style={styles.row}>
      <ListRow
        leading={<Icon name="history" color="muted" />}
        title={query}
        titleVariant="body"
        chevron={false}
        onPress={() => onSelect(query)}
        style={styles.query}
      />
      <IconButton
        icon="close"
        size={20}
        color="muted"
        label={t('search.removeRecent', { query })}
        onPress={() => dispatch(searchRemoved(query))}
      />
    </View>
  );
}

export default function RecentSearches({ onSelect }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const queries = useSelector(state => state.recentSearches.queries);
  return (
    <ScreenScroll keyboardDismissMode="on-drag" contentStyle={styles.content}>
      {queries.length === 0 ? (
        <SearchNotice title={t('search.intro')} hint={t('search.introHint')} />
      ) : (
        <Section title={t('search.recent')}>
          <Card divided>
            {queries.map(query => (
              <RecentSearchRow key={query} query={query} onSelect={onSelect} />
            ))}
          </Card>
          <TextLink
            label={t('search.clearRecent')}
            onPress={() => dispatch(searchesCleared())}
          />
        </Section>
      )}
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 8 },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  query: { flex: 1, paddingRight: 0 },
});
