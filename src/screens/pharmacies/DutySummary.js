import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import TextLink from '../../components/TextLink';
import { useDuty } from '../../hooks/useDuty';
import DutyCard from './DutyCard';
import NearestFirst from './NearestFirst';
import UnpublishedCard from './UnpublishedCard';

const VISIBLE_CARD_COUNT = 2;

/** Picks the nearest current shifts, then the nearest upcoming ones. */
const pickVisibleShifts = ({ current, later }) => [
  ...current.slice(0, VISIBLE_CARD_COUNT),
  ...later.slice(0, current.length > 0 ? 1 : VISIBLE_CARD_COUNT),
];

/** The nearest pharmacies on duty, with a link to the roster. */
export default function DutySummary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const duty = useDuty();
  const openRoster = () => navigation.navigate('Pharmacies');

  return (
    <>
      {!duty.published && (
        <UnpublishedCard isToday>
          <Button
            compact
            kind="tonal"
            label={t('duty.all')}
            onPress={openRoster}
          />
        </UnpublishedCard>
      )}
      {pickVisibleShifts(duty).map(shift => (
        <DutyCard key={shift.id} shift={shift} duty={duty} />
      ))}
      {duty.published && (
        <NearestFirst
          shiftCount={duty.current.length || duty.later.length}
          visibleCount={VISIBLE_CARD_COUNT}
        >
          <TextLink more label={t('duty.fullRoster')} onPress={openRoster} />
        </NearestFirst>
      )}
    </>
  );
}
