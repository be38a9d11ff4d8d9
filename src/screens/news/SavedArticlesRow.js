import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSavedArticles } from '../../redux/slices/reading';
import ProfileRow from '../account/ProfileRow';

export default function SavedArticlesRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useSelector(selectSavedArticles).length;
  return (
    <ProfileRow
      icon="book-open-page-variant-outline"
      title={t('news.saved.title')}
      value={count}
      onPress={() => navigation.navigate('SavedArticles')}
    />
  );
}
