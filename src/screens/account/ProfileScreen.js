import { useTranslation } from 'react-i18next';
import Screen from '../../components/layout/Screen';
import { ScreenScroll } from '../../components/layout/scrollViews';
import { useProfile } from '../../hooks/useProfile';
import { useSearchAction } from '../../navigation/useSearchAction';
import MyEventsRow from '../events/MyEventsRow';
import SavedArticlesRow from '../news/SavedArticlesRow';
import TopicSettings from '../notifications/TopicSettings';
import { useNotificationsAction } from '../notifications/useNotificationsAction';
import ProfileGroup from './ProfileGroup';
import SavedPlacesRow from './SavedPlacesRow';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  return (
    <Screen
      title={t('tabs.profile')}
      actions={[useSearchAction(), useNotificationsAction()]}
    >
      <ScreenScroll>
        <ProfileGroup>
          {profile && <MyEventsRow />}
          <SavedPlacesRow />
          <SavedArticlesRow />
        </ProfileGroup>
        {profile && <TopicSettings />}
      </ScreenScroll>
    </Screen>
  );
}
