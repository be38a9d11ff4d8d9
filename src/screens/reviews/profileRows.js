import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMyReviewsInfiniteQuery } from '../../api/reviews';
import ProfileRow from '../account/ProfileRow';
import { useBlockedMembers } from './useBlockedMembers';

export function MyReviewsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ProfileRow
      icon="star-outline"
      title={t('reviews.mine.title')}
      value={useMyReviewsInfiniteQuery().currentData?.pages[0].total}
      onPress={() => navigation.navigate('MyReviews')}
    />
  );
}

export function BlockedMembersRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ProfileRow
      icon="account-cancel-outline"
      title={t('blocks.title')}
      value={useBlockedMembers().currentData?.items.length}
      onPress={() => navigation.navigate('BlockedMembers')}
    />
  );
}
