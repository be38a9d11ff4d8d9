import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { hasRole } from '@civar/domain/roles';
import { useProfile } from '../../../hooks/useProfile';

/** Returns the Edit header action, or null if the user cannot edit the place. */
export function useEditPlaceAction(id) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  if (!hasRole(profile, 'admin') && !profile?.owned_place_ids?.includes(id)) {
    return null;
  }
  return {
    icon: 'pencil-outline',
    label: t('managePlaces.editAction'),
    onPress: () => navigation.navigate('PlaceEditor', { id }),
  };
}
