import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinWithDot } from '@civar/domain/format/text';
import Avatar from '../Avatar';
import Badge from '../Badge';
import IconLabel from '../IconLabel';
import ThemedText from '../ThemedText';
import Touchable from '../Touchable';
import ArticleCover from './ArticleCover';
import { useArticleLabels } from './useArticleLabels';
import { useOpenArticle } from './useOpenArticle';
import { useReadingStatus } from './useReadingStatus';

/** The first item of a news list. `compact` omits the excerpt and the avatar. */
export default memo(function LeadArticle({ article, compact }) {
  const { t } = useTranslation();
  const labels = useArticleLabels(article);
  const status = useReadingStatus(article);
  const { title, excerpt, author, cover_url } = article;
  return (
    <Touchable
      label={joinWithDot(title, labels.author, labels.date, status.label)}
      onPress={useOpenArticle(article)}
    >
      {cover_url && (
        <ArticleCover
          article={article}
          size="large"
          style={compact ? styles.compactCover : styles.cover}
        >
          {!compact && (
            <Badge
              tone="onBrand"
              label={t('news.latest')}
              style={styles.badge}
            />
          )}
        </ArticleCover>
      )}
      <View style={styles.text}>
        <ThemedText
          variant={compact ? 'section' : 'headline'}
          color={status.titleColor}
          lines={4}
        >
          {title}
        </ThemedText>
        {!compact && (
          <ThemedText color="muted" lines={3}>
            {excerpt}
          </ThemedText>
        )}
        <View style={styles.byline}>
          {!compact && (
            <Avatar name={author.name} path={author.photo_url} size={28} />
          )}
          <ThemedText
            variant="meta"
            color="muted"
            lines={2}
            style={styles.details}
          >
            {joinWithDot(labels.author, labels.date, labels.readingTime)}
          </ThemedText>
          {status.label && (
            <IconLabel icon={status.icon}>{status.label}</IconLabel>
          )}
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cover: { aspectRatio: 4 / 3 },
  compactCover: { aspectRatio: 2.1 },
  badge: { margin: 12 },
  text: { gap: 8, padding: 16 },
  byline: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  details: { flexShrink: 1 },
});
