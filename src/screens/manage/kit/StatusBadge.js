import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';

const TONES = {
  draft: 'muted',
  pending: 'warn',
  scheduled: 'info',
  published: 'ok',
  approved: 'ok',
  hidden: 'plum',
  rejected: 'bad',
  cancelled: 'bad',
};

export default function StatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge tone={TONES[status]} label={t(`manage.status.${status}`)} />;
}
