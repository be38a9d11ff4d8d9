import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** Returns the header action that opens Search. */
export function useSearchAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    icon: 'magnify',
    label: t('search.title'),
    onPress: () => navigation.navigate('Search'),
  };
}
