import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { joinWithDot } from '@civar/domain/format/text';
import { findCallableTaxi } from '@civar/domain/places';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import { useDistance } from '../../hooks/useOrigin';
import { useStatusGetter } from '../../hooks/useStatus';
import { selectCards, selectCategories } from '../../redux/guide';
import { CATEGORY_ICONS } from '../../utils/categories';
import CallRow from './CallRow';

const selectTaxis = state =>
  selectCards(
    state,
    selectCategories(state).filter(({ kind }) => kind === 'taxi'),
  );

function TaxiRow({ taxi }) {
  const { t } = useTranslation();
  const distance = useDistance(taxi);
  return (
    <CallRow
      contact={taxi}
      leading={<IconTile {...CATEGORY_ICONS.taxi} />}
      hint={
        distance
          ? joinWithDot(t('duty.nearestTaxi'), distance.label)
          : t('categories.taxi.one')
      }
    />
  );
}

/** Call rows for the nearest available taxi and the emergency number. */
export default function UrgentContacts({ from }) {
  const { t } = useTranslation();
  const taxi = findCallableTaxi(
    useSelector(selectTaxis),
    from,
    useStatusGetter(),
  );
  return (
    <Card divided>
      {taxi && <TaxiRow taxi={taxi} />}
      <CallRow
        contact={{ name: t('duty.emergency'), phone: '112' }}
        leading={<IconTile icon="ambulance" tone="bad" />}
        hint={t('duty.emergencyHint')}
      />
    </Card>
  );
}
