import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import TextLink from '../../components/TextLink';
import { useDuty } from '../../hooks/useDuty';
import DutyCard from './DutyCard';
import NearestFirst from './NearestFirst';
import UnpublishedCard from './UnpublishedCard';

/** Picks the two nearest current shifts, then the nearest upcoming ones. */
const pickVisibleShifts = ({ current, later }) => [
  ...current.slice(0, 2),
  ...later.slice(0, current.length > 0 ? 1 : 2),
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
        <UnpublishedCard message={t('duty.unpublished')}>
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
        <NearestFirst>
          <TextLink more label={t('duty.fullRoster')} onPress={openRoster} />
        </NearestFirst>
      )}
    </>
  );
}
