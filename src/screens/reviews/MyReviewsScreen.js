import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMyReviewsInfiniteQuery } from '../../api/reviews';
import Badge from '../../components/Badge';
import { CardListItem } from '../../components/Card';
import PaginatedList from '../../components/layout/PaginatedList';
import Screen from '../../components/layout/Screen';
import MemberGate from '../../components/MemberGate';
import PlaceImage from '../../components/places/PlaceImage';
import TextLink from '../../components/TextLink';
import { openTab } from '../../navigation/openTab';
import { RADIUS } from '../../styles/metrics';
import OwnReviewItem from './OwnReviewItem';
import ReviewEditor from './sheets/ReviewEditor';
import { useSheet } from './sheets/useSheet';

function MyReviewItem({ review }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useSheet();
  const { place } = review;
  return (
    <OwnReviewItem
      review={review}
      leading={
        <PlaceImage place={place} size="small" style={styles.thumbnail} />
      }
      title={place.name}
      onEdit={editor.open}
    >
      {place.status === 'published' ? (
        <TextLink
          more
          label={t('reviews.mine.openPlace')}
          name={`${t('reviews.mine.openPlace')}: ${place.name}`}
          onPress={() => navigation.navigate('Place', { id: place.id })}
          style={styles.link}
        />
      ) : (
        <Badge label={t('reviews.mine.placeRemoved')} />
      )}
      {editor.hasOpened && (
        <ReviewEditor
          key={editor.key}
          place={place}
          review={review}
          {...editor.props}
        />
      )}
    </OwnReviewItem>
  );
}

function MyReviewList({ navigation }) {
  const { t } = useTranslation();
  return (
    <PaginatedList
      query={useMyReviewsInfiniteQuery()}
      empty={{
        title: t('reviews.mine.empty'),
        hint: t('reviews.mine.emptyHint'),
        action: {
          label: t('saved.browse'),
          onPress: () => openTab(navigation, 'Guide'),
        },
      }}
      renderItem={({ item, index, items }) => (
        <CardListItem index={index} count={items.length}>
          <MyReviewItem review={item} />
        </CardListItem>
      )}
    />
  );
}

export default function MyReviewsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('reviews.mine.title')}>
      <MemberGate>
        <MyReviewList navigation={navigation} />
      </MemberGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 44, height: 44, borderRadius: RADIUS.control },
  link: { alignSelf: 'flex-start', marginVertical: -8 },
});
