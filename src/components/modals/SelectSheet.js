import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesQuery } from '@civar/domain/text';
import RadioGroup from '../form/RadioGroup';
import RadioOption from '../form/RadioOption';
import SearchField from '../form/SearchField';
import ThemedText from '../ThemedText';
import BottomSheet from './BottomSheet';

const MIN_SEARCHABLE_OPTIONS = 9;
const MAX_VISIBLE_OPTIONS = 30;

function OptionList({
  title,
  options,
  searchable = options.length >= MIN_SEARCHABLE_OPTIONS,
  findOptions = query =>
    options.filter(({ label }) => matchesQuery(label, query)),
  value: selectedValue,
  isLoading,
  onSearch,
  onSelect,
}) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = findOptions(query);
  useEffect(() => {
    onSearch?.(query);
  }, [onSearch, query]);
  return (
    <>
      {searchable && (
        <SearchField
          label={t('select.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <RadioGroup label={title}>
        {matches.slice(0, MAX_VISIBLE_OPTIONS).map(({ value, ...option }) => (
          <RadioOption
            key={value}
            {...option}
            selected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </RadioGroup>
      {matches.length === 0 && !isLoading && (
        <ThemedText color="muted" center>
          {t('select.noMatch')}
        </ThemedText>
      )}
      {matches.length > MAX_VISIBLE_OPTIONS && (
        <ThemedText variant="meta" color="muted" center>
          {t('select.more', {
            count: matches.length - MAX_VISIBLE_OPTIONS,
          })}
        </ThemedText>
      )}
    </>
  );
}

/**
 * A sheet that calls `onSelect(value)` and closes. Pass `options`, each `{value,
 * label, hint?, icon?}`, or `searchable` with `findOptions(query)`. For a search
 * on the server, `onSearch(query)` reports the text.
 */
export default function SelectSheet({
  visible,
  onSelect,
  onClose,
  footer,
  ...listProps
}) {
  function selectValue(value) {
    onSelect(value);
    onClose();
  }
  return (
    <BottomSheet
      visible={visible}
      title={listProps.title}
      footer={footer}
      onClose={onClose}
    >
      <OptionList {...listProps} onSelect={selectValue} />
    </BottomSheet>
  );
}
