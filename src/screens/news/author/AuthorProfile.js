import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Avatar from '../../../components/Avatar';
import Badge from '../../../components/Badge';
import { ARTICLE_ICONS } from '../../../components/news/ArticleCover';
import ThemedText from '../../../components/ThemedText';
import { createThemedStyles } from '../../../styles/theme';

const PHOTO_SIZE = 96;

export default function AuthorProfile({ author }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, beat, bio, photo_url, story_count, news_count } = author;
  return (
    <View style={styles.panel}>
      <View style={styles.photo}>
        <Avatar name={name} path={photo_url} size={PHOTO_SIZE} />
      </View>
      <ThemedText
        variant={name.length > 40 ? 'headline' : 'display'}
        heading={1}
        center
      >
        {name}
      </ThemedText>
      {beat && (
        <ThemedText variant="label" color="link" center>
          {beat}
        </ThemedText>
      )}
      {Boolean(bio) && (
        <ThemedText color="muted" center>
          {bio}
        </ThemedText>
      )}
      <View style={styles.counts}>
        {story_count > 0 && (
          <Badge
            {...ARTICLE_ICONS.story}
            label={t('news.author.storyCount', { count: story_count })}
          />
        )}
        {news_count > 0 && (
          <Badge
            {...ARTICLE_ICONS.news}
            label={t('news.author.newsCount', { count: news_count })}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    panel: {
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 24,
      paddingBottom: 16,
      borderBottomWidth: 1,
      borderColor: colors.line,
      backgroundColor: colors.surface,
    },
    photo: {
      marginTop: -72,
      padding: 4,
      borderRadius: PHOTO_SIZE,
      backgroundColor: colors.surface,
    },
    counts: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      gap: 8,
      marginTop: 6,
    },
  }),
);
