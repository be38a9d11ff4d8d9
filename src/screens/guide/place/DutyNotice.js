import { useTranslation } from 'react-i18next';
import { findNextShift } from '@civar/domain/duty';
import {
  describeHandover,
  formatShiftForSharing,
} from '@civar/domain/format/shifts';
import Banner from '../../../components/Banner';
import { useDates } from '../../../hooks/useDates';
import { useDuty } from '../../../hooks/useDuty';

/** The current or next shift of `place`, with its note. */
export default function DutyNotice({ place }) {
  const { t } = useTranslation();
  const dates = useDates();
  const duty = useDuty();
  const shift = findNextShift(duty.shifts, place.id, dates.now);
  if (!shift) {
    return null;
  }
  const isCurrent = duty.current.includes(shift);
  const handover = describeHandover(shift, duty, t, dates);
  return (
    <>
      {handover && (
        <Banner tone="warn" icon="clock-alert-outline" {...handover} />
      )}
      {isCurrent && Boolean(shift.note) && (
        <Banner icon="information-outline" title={shift.note} />
      )}
      {!isCurrent && (
        <Banner
          icon="calendar-clock"
          title={formatShiftForSharing(shift, t, dates)}
          hint={shift.note}
        />
      )}
    </>
  );
}
