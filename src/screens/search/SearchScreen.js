import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { MIN_QUERY_LENGTH } from '@civar/domain/search';
import SearchField from '../../components/form/SearchField';
import Screen from '../../components/layout/Screen';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { searchRecorded } from '../../redux/slices/recentSearches';
import RecentSearches from './RecentSearches';
import SearchResults from './SearchResults';

const isLongEnough = query => query.length >= MIN_QUERY_LENGTH;

export default function SearchScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [input, setInput] = useState('');
  const query = useDebouncedValue(input.trim().normalize());

  useEffect(() => {
    if (isLongEnough(query)) {
      dispatch(searchRecorded(query));
    }
  }, [dispatch, query]);

  return (
    <Screen
      leading={
        <SearchField
          autoFocus
          label={t('search.title')}
          placeholder={t('search.placeholder')}
          maxFontSizeMultiplier={1.4}
          value={input}
          onChangeText={setInput}
          style={styles.field}
        />
      }
    >
      {isLongEnough(input) && isLongEnough(query) ? (
        <SearchResults query={query} onQueryChange={setInput} />
      ) : (
        <RecentSearches onSelect={setInput} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, marginRight: 10 },
});
