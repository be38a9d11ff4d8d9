import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardListItem } from '../../components/Card';
import PaginatedList from '../../components/layout/PaginatedList';
import ArticleRow from '../../components/news/ArticleRow';

/**
 * A paginated list of news and stories below `children`. Other props go to
 * `PaginatedList`.
 */
export default function ArticleArchive({
  articlesQuery,
  rowStyle,
  children,
  ...listProps
}) {
  const { t } = useTranslation();
  return (
    <PaginatedList
      query={articlesQuery}
      ListHeaderComponent={<View>{children}</View>}
      empty={{
        title: t('news.empty.articles'),
        hint: t('news.empty.articlesHint'),
      }}
      renderItem={({ item, index, items }) => (
        <View style={rowStyle}>
          <CardListItem index={index} count={items.length}>
            <ArticleRow article={item} details={['type', 'date']} />
          </CardListItem>
        </View>
      )}
      {...listProps}
    />
  );
}
