import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  useArticlesInfiniteQuery,
  useAuthorsInfiniteQuery,
} from '../../api/news';
import Card, { CardListItem } from '../../components/Card';
import PaginatedList from '../../components/layout/PaginatedList';
import ArticleRow from '../../components/news/ArticleRow';
import LeadArticle from '../../components/news/LeadArticle';
import { CardsSkeleton } from '../../components/states/skeletons';
import { CARD_GAP } from '../../styles/metrics';
import AuthorCard from './AuthorCard';
import StoryCard from './StoryCard';

function SegmentList({ name, query, ...listProps }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  return (
    <PaginatedList
      ref={listRef}
      query={query}
      onRefresh={() => query.refetch({ refetchCachedPages: false })}
      empty={{
        title: t(`news.empty.${name}`),
        hint: t(`news.empty.${name}Hint`),
      }}
      {...listProps}
    />
  );
}

const renderNewsItem = ({ item, index, items }) =>
  index === 0 ? (
    <Card style={styles.card}>
      <LeadArticle article={item} />
    </Card>
  ) : (
    <CardListItem index={index - 1} count={items.length - 1}>
      <ArticleRow article={item} />
    </CardListItem>
  );

const renderStory = ({ item, index }) => (
  <StoryCard article={item} index={index} style={styles.card} />
);

const renderAuthor = ({ item }) => (
  <AuthorCard author={item} style={styles.card} />
);

export function NewsList() {
  return (
    <SegmentList
      name="news"
      query={useArticlesInfiniteQuery({ type: 'news' })}
      skeleton={<CardsSkeleton height={268} />}
      renderItem={renderNewsItem}
    />
  );
}

export function StoryList() {
  return (
    <SegmentList
      name="stories"
      query={useArticlesInfiniteQuery({ type: 'story' })}
      skeleton={<CardsSkeleton height={370} />}
      initialNumToRender={3}
      renderItem={renderStory}
    />
  );
}

export function AuthorList() {
  return (
    <SegmentList
      name="authors"
      query={useAuthorsInfiniteQuery()}
      renderItem={renderAuthor}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: CARD_GAP },
});
