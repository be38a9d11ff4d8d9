import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { isUnresolved, listFills } from '@civar/domain/roster/preview';
import Banner from '../../../../components/Banner';
import Screen from '../../../../components/layout/Screen';
import DiscardGuard from '../../../../components/modals/DiscardGuard';
import { draftRemoved } from '../../../../redux/slices/drafts';
import { CARD_GAP } from '../../../../styles/metrics';
import { showToast } from '../../../../utils/toast';
import FillOffer from './FillOffer';
import RowList from './RowList';
import SaveFooter from './SaveFooter';
import Summary from './Summary';
import { usePreviewRows } from './usePreviewRows';

/**
 * Reviews and saves the route's `preview`. `sourceName` labels its source, and
 * the draft `draftKey` is removed after a successful save.
 */
export default function RosterPreviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { preview, sourceName, draftKey } = route.params;
  const { rows, setRows, saveRows, result, isSaving, hasEdits } =
    usePreviewRows(preview);
  const [includeFills, setIncludeFills] = useState(true);
  // Fills depend on the chosen pharmacies, so they are offered last.
  const fills = rows.some(isUnresolved) ? [] : listFills(rows);

  const finishImport = useEffectEvent(({ added, filled }) => {
    dispatch(draftRemoved(draftKey));
    showToast(
      'ok',
      t('roster.preview.saved', { count: added }),
      filled > 0 ? t('roster.fills.saved', { count: filled }) : undefined,
    );
    // Removes this screen and the source screen below it.
    navigation.pop(2);
    navigation.navigate('Roster');
  });
  // An effect, because DiscardGuard must be disabled before navigation.
  useEffect(() => {
    if (result) {
      finishImport(result);
    }
  }, [result]);

  return (
    <Screen title={t('roster.preview.title')}>
      <Summary rows={rows} sourceName={sourceName} />
      <RowList
        rows={rows}
        caption={preview.hours_caption}
        onChange={setRows}
        header={
          <>
            {Boolean(preview.sheet) && (
              <Banner
                icon="table-multiple"
                title={t('roster.preview.firstSheet', { name: preview.sheet })}
                style={styles.banner}
              />
            )}
            {fills.length > 0 && (
              <FillOffer
                fills={fills}
                value={includeFills}
                onChange={setIncludeFills}
              />
            )}
          </>
        }
      />
      <SaveFooter
        rows={rows}
        hasFills={includeFills && fills.length > 0}
        isSaving={isSaving}
        onChange={setRows}
        onSave={() => saveRows({ includeFills })}
      />
      <DiscardGuard enabled={hasEdits && !result} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: CARD_GAP },
});
