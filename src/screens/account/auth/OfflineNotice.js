import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectOnline } from '../../../api/api';
import Banner from '../../../components/Banner';

export default function OfflineNotice() {
  const { t } = useTranslation();
  if (useSelector(selectOnline)) {
    return null;
  }
  return (
    <Banner
      tone="warn"
      icon="cloud-off-outline"
      title={t('writes.offline')}
      hint={t('auth.offlineHint')}
    />
  );
}
