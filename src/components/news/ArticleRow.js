import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinWithDot } from '@civar/domain/format/text';
import { RADIUS } from '../../styles/metrics';
import IconLabel from '../IconLabel';
import ListRow from '../ListRow';
import ThemedText from '../ThemedText';
import ArticleCover from './ArticleCover';
import { useArticleLabels } from './useArticleLabels';
import { useOpenArticle } from './useOpenArticle';
import { useReadingStatus } from './useReadingStatus';

/** A row that opens `article`. `details` are keys of `useArticleLabels`. */
function ArticleRow({ article, details = ['author', 'date'], style }) {
  const labels = useArticleLabels(article);
  const status = useReadingStatus(article);
  return (
    <ListRow
      title={article.title}
      color={status.titleColor}
      chevron={false}
      trailing={
        <ArticleCover article={article} size="small" style={styles.thumbnail} />
      }
      onPress={useOpenArticle(article)}
      style={[styles.row, style]}
    >
      <View style={styles.details}>
        <ThemedText variant="meta" color="muted" lines={2}>
          {joinWithDot(...details.map(key => labels[key]))}
        </ThemedText>
        {status.label && (
          <IconLabel icon={status.icon}>{status.label}</IconLabel>
        )}
      </View>
    </ListRow>
  );
}

export default memo(ArticleRow);

const styles = StyleSheet.create({
  row: { paddingRight: 12 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    marginTop: 4,
  },
  thumbnail: { width: 92, height: 76, borderRadius: RADIUS.control },
});
