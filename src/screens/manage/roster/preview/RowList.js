import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  confirmTimes,
  findSimilarIndexes,
  setPharmacy,
  setSkipped,
} from '@civar/domain/roster/edits';
import { hasPharmacyReason, isUnresolved } from '@civar/domain/roster/preview';
import { CardListItem } from '../../../../components/Card';
import { ScreenList } from '../../../../components/layout/scrollViews';
import Touchable from '../../../../components/Touchable';
import { selectCardsById } from '../../../../redux/guide';
import { showToast } from '../../../../utils/toast';
import { PlaceSheet } from '../../kit/fields/PlaceField';
import { usePharmacyPredicate } from '../usePharmacyPredicate';
import NewPharmacySheet from './NewPharmacySheet';
import RowHeading from './RowHeading';
import RowSheet from './RowSheet';
import UnresolvedCard from './UnresolvedCard';

/** Returns the row indexes with unresolved rows first, and row counts by key. */
function indexRows(rows) {
  const unresolved = [];
  const resolved = [];
  const countByKey = new Map();
  rows.forEach((row, index) => {
    (isUnresolved(row) ? unresolved : resolved).push(index);
    for (const key of row.skipped ? [] : [row.choice_key, row.hours_key]) {
      countByKey.set(key, (countByKey.get(key) ?? 0) + 1);
    }
  });
  return {
    rowIndexes: unresolved.concat(resolved),
    unresolvedCount: unresolved.length,
    countByKey,
  };
}

/** A virtualised list of classified `rows`. Edits call `onChange(newRows)`. */
export default function RowList({ rows, caption, header, onChange }) {
  const { t } = useTranslation();
  const cardsById = useSelector(selectCardsById);
  const isPharmacy = usePharmacyPredicate();
  const { rowIndexes, unresolvedCount, countByKey } = useMemo(
    () => indexRows(rows),
    [rows],
  );
  // `rowIndex` outlives `kind`, so that a closing sheet keeps its content.
  const [sheet, setSheet] = useState({ kind: null, rowIndex: 0, key: 0 });
  const openSheet = (kind, rowIndex) =>
    setSheet({ kind, rowIndex, key: sheet.key + 1 });
  const closeSheet = () => setSheet({ ...sheet, kind: null });

  function countSimilarRows(row) {
    const key = hasPharmacyReason(row) ? row.choice_key : row.hours_key;
    return key ? countByKey.get(key) - 1 : 0;
  }

  function selectPharmacy(rowIndex, pharmacy) {
    const indexes = findSimilarIndexes(rows, rowIndex, 'choice_key');
    onChange(setPharmacy(rows, indexes, pharmacy));
    showToast(
      'ok',
      pharmacy.name,
      t('roster.preview.chosen', { count: indexes.length }),
    );
  }

  function renderRow({ item: rowIndex, index: listIndex }) {
    const row = rows[rowIndex];
    return isUnresolved(row) ? (
      <UnresolvedCard
        row={row}
        caption={caption}
        similarCount={countSimilarRows(row)}
        onSelectPharmacy={pharmacy => selectPharmacy(rowIndex, pharmacy)}
        onSearchPharmacy={() => openSheet('pharmacy', rowIndex)}
        onAddPharmacy={() => openSheet('newPharmacy', rowIndex)}
        onConfirmTimes={() =>
          onChange(
            confirmTimes(rows, findSimilarIndexes(rows, rowIndex, 'hours_key')),
          )
        }
        onEdit={() => openSheet('row', rowIndex)}
        onSkip={() => onChange(setSkipped(rows, [rowIndex], true))}
      />
    ) : (
      <CardListItem
        index={listIndex - unresolvedCount}
        count={rows.length - unresolvedCount}
      >
        <Touchable
          onPress={() => openSheet('row', rowIndex)}
          style={styles.resolvedRow}
        >
          <RowHeading row={row} />
        </Touchable>
      </CardListItem>
    );
  }

  return (
    <>
      <ScreenList
        data={rowIndexes}
        keyExtractor={String}
        renderItem={renderRow}
        ListHeaderComponent={header}
      />
      <PlaceSheet
        visible={sheet.kind === 'pharmacy'}
        title={t('roster.shift.pharmacy')}
        predicate={isPharmacy}
        onSelect={id => selectPharmacy(sheet.rowIndex, cardsById.get(id))}
        onClose={closeSheet}
      />
      <NewPharmacySheet
        key={`newPharmacy:${sheet.key}`}
        visible={sheet.kind === 'newPharmacy'}
        row={rows[sheet.rowIndex]}
        onCreate={pharmacy => selectPharmacy(sheet.rowIndex, pharmacy)}
        onClose={closeSheet}
      />
      <RowSheet
        key={`row:${sheet.key}`}
        visible={sheet.kind === 'row'}
        rows={rows}
        index={sheet.rowIndex}
        onChange={onChange}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  resolvedRow: { paddingHorizontal: 16, paddingVertical: 10 },
});
