import { useTranslation } from 'react-i18next';
import { useMeQuery } from '../../api/me';
import Screen from '../../components/layout/Screen';
import { ScreenScroll } from '../../components/layout/scrollViews';
import { useProfile } from '../../hooks/useProfile';
import { useSearchAction } from '../../navigation/useSearchAction';
import MyEventsRow from '../events/MyEventsRow';
import ManageProfileGroup from '../manage/ManageProfileGroup';
import SavedArticlesRow from '../news/SavedArticlesRow';
import TopicSettings from '../notifications/TopicSettings';
import { useNotificationsAction } from '../notifications/useNotificationsAction';
import { BlockedMembersRow, MyReviewsRow } from '../reviews/profileRows';
import AccountGroup from './AccountGroup';
import ProfileCard from './ProfileCard';
import ProfileGroup from './ProfileGroup';
import SavedPlacesRow from './SavedPlacesRow';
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
        <ProfileGroup>
          {profile && <MyReviewsRow />}
          {profile && <MyEventsRow />}
          <SavedPlacesRow />
          <SavedArticlesRow />
          {profile && <BlockedMembersRow />}
        </ProfileGroup>
        {profile && <TopicSettings />}
        <SettingsGroup />
        {profile && <AccountGroup />}
      </ScreenScroll>
    </Screen>
  );
}
