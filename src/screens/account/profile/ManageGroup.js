import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import RoleGate from '../../../components/RoleGate';
import { useProfile } from '../../../hooks/useProfile';
import ProfileGroup from './ProfileGroup';
import ProfileRow from './ProfileRow';

/** The Profile rows of owners and admins. */
export default function ManageGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  return (
    <RoleGate minimumRole="owner">
      <ProfileGroup>
        {profile?.role === 'owner' && (
          <ProfileRow
            icon="storefront-outline"
            title={t('managePlaces.mine')}
            onPress={() => navigation.navigate('ManagedPlaces')}
          />
        )}
        <ProfileRow
          icon="shield-account-outline"
          title={t('manage.title')}
          onPress={() => navigation.navigate('Manage')}
        />
      </ProfileGroup>
    </RoleGate>
  );
}
