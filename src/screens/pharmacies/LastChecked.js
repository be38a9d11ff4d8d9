import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ThemedText from '../../components/ThemedText';
import { useDates } from '../../hooks/useDates';
import { selectRosterCheckedAt } from '../../redux/guide';

export default function LastChecked() {
  const { t } = useTranslation();
  const dates = useDates();
  const checkedAt = useSelector(selectRosterCheckedAt);
  return (
    <ThemedText variant="caption" color="muted" center>
      {t('duty.checked', {
        day: dates.formatRelativeDay(dates.getDay(checkedAt), 'long'),
        time: dates.formatTime(checkedAt),
      })}
    </ThemedText>
  );
}
