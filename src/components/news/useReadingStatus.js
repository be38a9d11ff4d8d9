import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  selectIsArticleSaved,
  selectReadingStatus,
} from '../../redux/slices/reading';

const STATUS_ICONS = { started: 'progress-clock', finished: 'check' };

/**
 * Returns `{label, icon, titleColor}` for `article`; `label` is null until it
 * is opened. An opened title is dimmed unless it is saved and unfinished.
 */
export function useReadingStatus({ id }) {
  const { t } = useTranslation();
  const status = useSelector(state => selectReadingStatus(state, id));
  const isSaved = useSelector(state => selectIsArticleSaved(state, id));
  const isDimmed = status === 'finished' || (status === 'started' && !isSaved);
  return {
    label: status && t(`news.status.${status}`),
    icon: STATUS_ICONS[status],
    titleColor: isDimmed ? 'muted' : 'ink',
  };
}
