import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { filterShiftsByDay } from '@civar/domain/duty';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Section from '../../components/layout/Section';
import { useDates } from '../../hooks/useDates';
import { useDuty } from '../../hooks/useDuty';
import DutyCard from './DutyCard';
import NearestFirst from './NearestFirst';
import UrgentContacts from './UrgentContacts';
import UnpublishedCard from './UnpublishedCard';

// Large cities have dozens of shifts, which would push other sections far down.
const COLLAPSED_CARD_COUNT = 4;

function DutyCards({ shifts, duty }) {
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(false);
  const visibleShifts = expanded
    ? shifts
    : shifts.slice(0, COLLAPSED_CARD_COUNT);
  return (
    <>
      {visibleShifts.map(shift => (
        <DutyCard key={shift.id} shift={shift} duty={duty} />
      ))}
      {visibleShifts.length < shifts.length && (
        <Button
          compact
          kind="secondary"
          label={t('duty.showMore', {
            count: shifts.length - visibleShifts.length,
          })}
          onPress={() => setExpanded(true)}
        />
      )}
    </>
  );
}

/** Duty cards with their distance origin, which precedes a collapsed list. */
function DutyCardsWithOrigin({ shifts, duty }) {
  const isCollapsed = shifts.length > COLLAPSED_CARD_COUNT;
  const origin = (
    <NearestFirst
      shiftCount={shifts.length}
      visibleCount={COLLAPSED_CARD_COUNT}
    />
  );
  return (
    <>
      {isCollapsed && origin}
      <DutyCards shifts={shifts} duty={duty} />
      {!isCollapsed && origin}
    </>
  );
}

export const TodayRoster = memo(function TodayRoster() {
  const { t } = useTranslation();
  const dates = useDates();
  const duty = useDuty();
  const { current, later, published } = duty;
  const note = dates.formatDay(dates.today, 'full');
  const isUpcomingOnly = published && current.length === 0;

  return (
    <>
      <Section
        title={t(isUpcomingOnly ? 'duty.next' : 'duty.now')}
        note={note}
        leading={
          current.length > 0 && <Icon name="circle" size={12} color="ok" />
        }
      >
        {published ? (
          <DutyCardsWithOrigin
            shifts={isUpcomingOnly ? later : current}
            duty={duty}
          />
        ) : (
          <UnpublishedCard isToday />
        )}
        <UrgentContacts from={duty.from} />
      </Section>
      {later.length > 0 && !isUpcomingOnly && (
        <Section title={t('duty.next')}>
          <DutyCards shifts={later} duty={duty} />
        </Section>
      )}
    </>
  );
});

export function DayRoster({ day }) {
  const { t } = useTranslation();
  const dates = useDates();
  const duty = useDuty();
  const shifts = filterShiftsByDay(duty.shifts, day, dates.area);
  return (
    <Section
      title={t('duty.onDay', { weekday: dates.formatDay(day, 'weekday') })}
      note={dates.formatDay(day, 'long')}
    >
      {shifts.length > 0 ? (
        <DutyCardsWithOrigin key={day} shifts={shifts} duty={duty} />
      ) : (
        <UnpublishedCard />
      )}
    </Section>
  );
}
