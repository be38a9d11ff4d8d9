import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDates } from '../../../hooks/useDates';
import { createThemedStyles } from '../../../styles/theme';
import Avatar from '../../Avatar';
import Badge from '../../Badge';
import IconLabel from '../../IconLabel';
import ListRow from '../../ListRow';
import { ARTICLE_ICONS } from '../ArticleCover';

export default function Byline({ article, readingMinutes, onAuthorPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const { author, revised_at } = article;
  const publishedDay = dates.getDay(article.published_at ?? dates.now);

  return (
    <View style={styles.byline}>
      <View style={styles.row}>
        {author && (
          <ListRow
            leading={
              <Avatar name={author.name} path={author.photo_url} size={44} />
            }
            title={author.name}
            titleVariant="strong"
            hint={dates.formatDay(publishedDay, 'longWithYear')}
            chevron={false}
            onPress={onAuthorPress}
            style={styles.author}
          />
        )}
        <Badge
          icon={ARTICLE_ICONS.story.icon}
          label={t('news.readingTime', { count: readingMinutes })}
          style={styles.readingTime}
        />
      </View>
      {revised_at && (
        <IconLabel icon="update">
          {t('news.updated', {
            day: dates.formatRelativeDay(
              dates.getDay(revised_at),
              'shortWithYear',
            ),
            time: dates.formatTime(revised_at),
          })}
        </IconLabel>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    byline: {
      gap: 6,
      paddingBottom: 12,
      borderBottomWidth: 1,
      borderColor: colors.line,
    },
    row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
    author: {
      flexGrow: 1,
      flexBasis: 160,
      paddingHorizontal: 0,
      paddingVertical: 0,
    },
    readingTime: { alignSelf: 'center' },
  }),
);
