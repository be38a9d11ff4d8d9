import { useTranslation } from 'react-i18next';
import { useMeQuery } from '../../api/me';
import Screen from '../../components/layout/Screen';
import { ScreenScroll } from '../../components/layout/scrollViews';
import { useProfile } from '../../hooks/useProfile';
import { useSearchAction } from '../../navigation/useSearchAction';
import ManageProfileGroup from '../manage/ManageProfileGroup';
import TopicSettings from '../notifications/TopicSettings';
import { useNotificationsAction } from '../notifications/useNotificationsAction';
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
        <ManageProfileGroup />
        <ContentGroup />
        {profile && <TopicSettings />}
        <SettingsGroup />
        {profile && <AccountGroup />}
      </ScreenScroll>
    </Screen>
  );
}
