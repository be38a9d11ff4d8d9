import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinWithDot } from '@civar/domain/format/text';
import Avatar from '../../components/Avatar';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import GradientOverlay from '../../components/GradientOverlay';
import ArticleCover, {
  ARTICLE_ICONS,
} from '../../components/news/ArticleCover';
import { useArticleLabels } from '../../components/news/useArticleLabels';
import { useOpenArticle } from '../../components/news/useOpenArticle';
import { useReadingStatus } from '../../components/news/useReadingStatus';
import ThemedText from '../../components/ThemedText';
import { toTransparent } from '../../styles/colors';
import { useTheme } from '../../styles/theme';

const COVER_HEIGHT = 330;
const TITLE_OVERLAP = 24;

/** A tall cover that fades into a background colour chosen by `index`. */
function StoryCard({ article, index, style }) {
  const { deep } = useTheme().colors;
  const labels = useArticleLabels(article);
  const status = useReadingStatus(article);
  const { title, author, cover_url } = article;
  const backgroundColor = deep[index % deep.length];

  return (
    <Card
      label={joinWithDot(
        title,
        labels.author,
        labels.readingTime,
        status.label,
      )}
      onPress={useOpenArticle(article)}
      style={[style, { backgroundColor }]}
    >
      {cover_url && (
        <View style={styles.coverFrame}>
          <ArticleCover article={article} size="large" style={styles.cover} />
          <GradientOverlay
            colors={[toTransparent(backgroundColor), backgroundColor]}
            locations={[0.62, 0.96]}
          />
        </View>
      )}
      <View style={[styles.badges, cover_url && styles.badgesOnCover]}>
        <Badge
          tone="onCover"
          icon={ARTICLE_ICONS.story.icon}
          label={labels.readingTime}
        />
        {status.label && (
          <Badge tone="onCover" icon={status.icon} label={status.label} />
        )}
      </View>
      <View style={styles.text}>
        <ThemedText variant="display" color="onDeep" lines={5}>
          {title}
        </ThemedText>
        <View style={styles.byline}>
          <Avatar name={author.name} path={author.photo_url} size={32} />
          <ThemedText
            variant="label"
            color="onDeep"
            lines={1}
            style={styles.name}
          >
            {author.name}
          </ThemedText>
          <ThemedText variant="meta" color="onDeep">
            {labels.date}
          </ThemedText>
        </View>
      </View>
    </Card>
  );
}

export default memo(StoryCard);

const styles = StyleSheet.create({
  // The padding lets the gradient hide the image's anti-aliased bottom edge.
  coverFrame: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingBottom: 1,
  },
  cover: { height: COVER_HEIGHT },
  badges: { flexDirection: 'row', gap: 8, padding: 16 },
  badgesOnCover: { height: COVER_HEIGHT - TITLE_OVERLAP },
  text: { gap: 14, paddingHorizontal: 20, paddingBottom: 20 },
  byline: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
});
