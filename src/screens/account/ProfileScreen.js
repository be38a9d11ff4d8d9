import { useTranslation } from 'react-i18next';
import Screen from '../../components/layout/Screen';
import { ScreenScroll } from '../../components/layout/scrollViews';
import { useSearchAction } from '../../navigation/useSearchAction';
import ProfileGroup from './ProfileGroup';
import SavedPlacesRow from './SavedPlacesRow';

export default function ProfileScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.profile')} actions={[useSearchAction()]}>
      <ScreenScroll>
        <ProfileGroup>
          <SavedPlacesRow />
        </ProfileGroup>
      </ScreenScroll>
    </Screen>
  );
}
