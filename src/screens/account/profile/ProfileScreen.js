import { useTranslation } from 'react-i18next';
import { useMeQuery } from '../../../api/me';
import Screen from '../../../components/layout/Screen';
import { ScreenScroll } from '../../../components/layout/scrollViews';
import { useProfile } from '../../../hooks/useProfile';
import { useSearchAction } from '../../../navigation/useSearchAction';
import ManageGroup from './ManageGroup';
import NotificationsGroup from './NotificationsGroup';
import { useNotificationsAction } from '../../../navigation/useNotificationsAction';
import AccountGroup from './AccountGroup';
import ContentGroup from './ContentGroup';
import ProfileCard from './ProfileCard';
import SettingsGroup from './SettingsGroup';
import VisitorCard from './VisitorCard';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const { refetch } = useMeQuery(undefined, { skip: !profile });
  return (
    <Screen
      title={t('tabs.profile')}
      actions={[useSearchAction(), useNotificationsAction()]}
    >
      <ScreenScroll onRefresh={profile ? refetch : undefined}>
        {profile ? <ProfileCard profile={profile} /> : <VisitorCard />}
        <ManageGroup />
        <ContentGroup />
        {profile && <NotificationsGroup />}
        <SettingsGroup />
        {profile && <AccountGroup />}
      </ScreenScroll>
    </Screen>
  );
}
