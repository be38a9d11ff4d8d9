import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { hasEventEnded, isInterested } from '@civar/domain/events';
import { useMyReviewsInfiniteQuery } from '../../../api/reviews';
import { useMyEvents } from '../../../hooks/useMyEvents';
import { useNow } from '../../../hooks/useNow';
import { useProfile } from '../../../hooks/useProfile';
import { selectSavedPlaces } from '../../../redux/guide';
import { selectSavedArticles } from '../../../redux/slices/reading';
import { useBlockedMembers } from '../../../hooks/useBlockedMembers';
import ProfileGroup from './ProfileGroup';
import ProfileRow from './ProfileRow';

/** Links to the user's own lists, with their sizes. */
export default function ContentGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const now = useNow();
  const myReviews = useMyReviewsInfiniteQuery(undefined, { skip: !profile });
  const upcomingEvents = useMyEvents().currentData?.filter(
    event => isInterested(event) && !hasEventEnded(event, now),
  );
  const savedPlaces = useSelector(selectSavedPlaces);
  const savedArticles = useSelector(selectSavedArticles);
  const blockedMembers = useBlockedMembers().currentData?.items;
  return (
    <ProfileGroup>
      {profile && (
        <ProfileRow
          icon="star-outline"
          title={t('reviews.mine.title')}
          value={myReviews.currentData?.pages[0].total}
          onPress={() => navigation.navigate('MyReviews')}
        />
      )}
      {profile && (
        <ProfileRow
          icon="calendar-check-outline"
          title={t('events.mine.title')}
          value={upcomingEvents?.length}
          onPress={() => navigation.navigate('MyEvents')}
        />
      )}
      <ProfileRow
        icon="bookmark-outline"
        title={t('saved.title')}
        value={savedPlaces.length}
        onPress={() => navigation.navigate('SavedPlaces')}
      />
      <ProfileRow
        icon="book-open-page-variant-outline"
        title={t('news.saved.title')}
        value={savedArticles.length}
        onPress={() => navigation.navigate('SavedArticles')}
      />
      {profile && (
        <ProfileRow
          icon="account-cancel-outline"
          title={t('blocks.title')}
          value={blockedMembers?.length}
          onPress={() => navigation.navigate('BlockedMembers')}
        />
      )}
    </ProfileGroup>
  );
}
