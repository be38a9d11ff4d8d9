import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { summarizeBody } from '@civar/domain/articles';
import Loading from '../../states/Loading';
import { SkeletonBlock } from '../../states/skeletons';
import ThemedText from '../../ThemedText';
import { GUTTER } from '../../../styles/metrics';
import ArticleBody from './ArticleBody';
import Byline from './Byline';

export const ARTICLE_GUTTER = 20;

const LONG_TITLE_LENGTH = 70;
const SKELETON_LINE_WIDTHS = ['100%', '94%', '98%', '90%', '96%', '55%'];

function BodySkeleton() {
  return (
    <View style={styles.skeleton}>
      <Loading>
        {SKELETON_LINE_WIDTHS.map(width => (
          <SkeletonBlock key={width} width={width} height={16} />
        ))}
      </Loading>
    </View>
  );
}

/**
 * An article's title, byline and body. It fetches and stores nothing, so an
 * unsaved `{type, title, body, author?}` renders as a preview. A card, which
 * has no `body`, renders with a skeleton.
 */
export default function ArticleReader({ article, onAuthorPress, onLayout }) {
  const { t } = useTranslation();
  const { type, title, body, reading_minutes, image_sizes } = article;
  return (
    <View
      onLayout={onLayout}
      style={[styles.reader, !article.cover_url && styles.withoutCover]}
    >
      <View style={styles.heading}>
        <ThemedText variant="overline" color="link">
          {t(`news.types.${type}`)}
        </ThemedText>
        <ThemedText
          variant={title.length > LONG_TITLE_LENGTH ? 'headline' : 'display'}
          heading={1}
          selectable
        >
          {title}
        </ThemedText>
      </View>
      <Byline
        article={article}
        readingMinutes={reading_minutes ?? summarizeBody(body).readingMinutes}
        onAuthorPress={onAuthorPress}
      />
      {body === undefined ? (
        <BodySkeleton />
      ) : (
        <ArticleBody body={body} imageSizes={image_sizes} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reader: { gap: 14, paddingHorizontal: ARTICLE_GUTTER, paddingTop: 2 },
  withoutCover: { paddingTop: 16 },
  heading: { gap: 8 },
  skeleton: { height: 200, marginHorizontal: -GUTTER, marginTop: -8 },
});
