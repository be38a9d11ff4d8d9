import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSavedPlaces } from '../../redux/guide';
import ProfileRow from './ProfileRow';

export default function SavedPlacesRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const placeCount = useSelector(selectSavedPlaces).length;
  return (
    <ProfileRow
      icon="bookmark-outline"
      title={t('saved.title')}
      value={placeCount}
      onPress={() => navigation.navigate('SavedPlaces')}
    />
  );
}
