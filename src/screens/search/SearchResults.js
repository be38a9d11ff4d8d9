import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  SEARCH_GROUPS,
  hasResults,
  isDutyQuery,
  parseTerms,
} from '@civar/domain/search';
import Button from '../../components/Button';
import { ScreenScroll } from '../../components/layout/scrollViews';
import Section from '../../components/layout/Section';
import QueryView from '../../components/states/QueryView';
import DutySummary from '../pharmacies/DutySummary';
import CategoryLinks from './CategoryLinks';
import ResultGroup from './ResultGroup';
import SearchNotice from './SearchNotice';
import { useMatchingCategories } from './useMatchingCategories';
import { useSearchResults } from './useSearchResults';

function NoResults({ query, suggestion, isOnline, onQueryChange }) {
  const { t } = useTranslation();
  return (
    <SearchNotice
      title={t('search.empty', { query })}
      hint={t(isOnline ? 'search.emptyHint' : 'search.emptyOfflineHint')}
    >
      {suggestion && (
        <Button
          compact
          kind="tonal"
          label={t('search.didYouMean', { suggestion })}
          onPress={() => onQueryChange(suggestion)}
        />
      )}
    </SearchNotice>
  );
}

function SearchResults({ query, onQueryChange }) {
  const { t } = useTranslation();
  const { request, results, isOnline } = useSearchResults(query);
  const terms = parseTerms(query);
  const categories = useMatchingCategories(terms);
  const showsDuty = isDutyQuery(terms);
  // Duty and categories are cached, so they never wait for the request.
  const hasShortcuts = showsDuty || categories.length > 0;

  return (
    <QueryView query={{ ...request, currentData: results ?? hasShortcuts }}>
      {() => (
        <ScreenScroll
          key={query}
          keyboardDismissMode="on-drag"
          contentStyle={styles.content}
        >
          {showsDuty && (
            <Section title={t('duty.title')}>
              <DutySummary />
            </Section>
          )}
          <CategoryLinks categories={categories} />
          {results &&
            SEARCH_GROUPS.map(group => (
              <ResultGroup
                key={group}
                group={group}
                items={results[group]}
                terms={terms}
              />
            ))}
          {results && !hasResults(results) && !hasShortcuts && (
            <NoResults
              query={query}
              suggestion={results.suggestion}
              isOnline={isOnline}
              onQueryChange={onQueryChange}
            />
          )}
        </ScreenScroll>
      )}
    </QueryView>
  );
}

// Memoized so that keystrokes within the debounce do not render the results.
export default memo(SearchResults);

const styles = StyleSheet.create({
  content: { paddingTop: 8, gap: 8 },
});
