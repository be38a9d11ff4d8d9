import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { getCategoryName } from '@civar/domain/format/categories';
import { formatEventSchedule } from '@civar/domain/format/events';
import { joinWithDot } from '@civar/domain/format/text';
import EventImage from '../../components/events/EventImage';
import ListRow from '../../components/ListRow';
import ArticleCover from '../../components/news/ArticleCover';
import PlaceImage from '../../components/places/PlaceImage';
import StatusLine from '../../components/places/StatusLine';
import { useDates } from '../../hooks/useDates';
import { useCategory } from '../../hooks/useGuide';
import { useCenterDistanceLabel, useDistance } from '../../hooks/useOrigin';
import { selectCardsById } from '../../redux/guide';
import { RADIUS } from '../../styles/metrics';

// Each row takes the result as `item`. Other props go to `ListRow`.

function ResultRow({ routeName, id, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow
      {...rowProps}
      onPress={() => navigation.navigate(routeName, { id })}
    />
  );
}

export function PlaceResult({ item: place, children, ...rowProps }) {
  const { t } = useTranslation();
  const category = useCategory(place.category_id);
  const distance = useDistance(place);
  const centerDistance = useCenterDistanceLabel(place);
  return (
    <ResultRow
      routeName="Place"
      id={place.id}
      leading={
        <PlaceImage place={place} size="small" style={styles.thumbnail} />
      }
      hint={joinWithDot(
        category && getCategoryName(category, t, 'one'),
        distance?.label || place.address || centerDistance,
      )}
      {...rowProps}
    >
      <StatusLine place={place} />
      {children}
    </ResultRow>
  );
}

export function EventResult({ item: event, ...rowProps }) {
  const dates = useDates();
  const venue = useSelector(selectCardsById).get(event.place_id);
  return (
    <ResultRow
      routeName="Event"
      id={event.id}
      leading={
        <EventImage event={event} size="small" style={styles.thumbnail} />
      }
      hint={joinWithDot(formatEventSchedule(event, dates), venue?.name)}
      {...rowProps}
    />
  );
}

export function ArticleResult({ item: article, ...rowProps }) {
  const { t } = useTranslation();
  const dates = useDates();
  return (
    <ResultRow
      routeName="Article"
      id={article.id}
      leading={
        <ArticleCover article={article} size="small" style={styles.thumbnail} />
      }
      hint={joinWithDot(
        t(`news.types.${article.type}`),
        article.author.name,
        dates.formatTimeAgo(article.published_at),
      )}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 52, height: 52, borderRadius: RADIUS.control },
});
