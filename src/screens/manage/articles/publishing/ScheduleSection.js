import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { HOUR, toMs } from '@civar/domain/areaTime';
import { estimatePublicationState } from '@civar/domain/articles';
import IconLabel from '../../../../components/IconLabel';
import SegmentedControl from '../../../../components/SegmentedControl';
import { useDates } from '../../../../hooks/useDates';
import { DateTimeInput } from '../../kit/fields/DateTimeField';
import FormSection from '../../kit/FormSection';
import SwitchField from '../../kit/fields/SwitchField';
import { useArticleEditor } from '../EditorContext';
import { formatDayAndTime } from '../formatting';

const TIMINGS = ['now', 'later'];

/** Returns the first full hour that is at least an hour after `now`. */
const getDefaultSchedule = now =>
  new Date((Math.ceil(now / HOUR) + 1) * HOUR).toISOString();

export default function ScheduleSection() {
  const { t } = useTranslation();
  const dates = useDates();
  const { article, form } = useArticleEditor();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'published_at',
  });
  const isPublic = estimatePublicationState(article, dates.now) === 'published';
  const isBackdated =
    !isPublic && Boolean(field.value) && toMs(field.value) <= dates.now;
  const changeTiming = timing =>
    field.onChange(
      timing === 'now' ? null : (field.value ?? getDefaultSchedule(dates.now)),
    );

  return (
    <FormSection title={t('manageArticles.timing.title')}>
      {!isPublic && (
        <SegmentedControl
          label={t('manageArticles.timing.title')}
          options={TIMINGS.map(value => ({
            value,
            label: t(`manageArticles.timing.${value}`),
          }))}
          value={field.value ? 'later' : 'now'}
          onChange={changeTiming}
        />
      )}
      {Boolean(field.value) && (
        <DateTimeInput
          label={t('manageArticles.timing.date')}
          value={field.value}
          error={fieldState.error?.message}
          hint={isBackdated && t('manageArticles.timing.past')}
          onChange={field.onChange}
        />
      )}
      {article.notified_at ? (
        <IconLabel icon="bell-check-outline">
          {t('manageArticles.notified', {
            date: formatDayAndTime(article.notified_at, dates),
          })}
        </IconLabel>
      ) : (
        <SwitchField
          form={form}
          name="notify_readers"
          label={t('manageArticles.notify')}
          hint={t('manageArticles.notifyHint')}
        />
      )}
    </FormSection>
  );
}
