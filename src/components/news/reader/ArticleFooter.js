import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Avatar from '../../Avatar';
import Card from '../../Card';
import Icon from '../../Icon';
import Section from '../../layout/Section';
import ArticleRow from '../ArticleRow';
import { ARTICLE_GUTTER } from './ArticleReader';
import ThemedText from '../../ThemedText';
import LinkedPlaceCard from './LinkedPlaceCard';

function AuthorSummary({ author, onPress }) {
  const { t } = useTranslation();
  return (
    <Card outlined padded onPress={onPress}>
      <View style={styles.author}>
        <Avatar name={author.name} path={author.photo_url} size={56} />
        <View style={styles.authorName}>
          <ThemedText variant="overline" color="muted">
            {t('news.writtenBy')}
          </ThemedText>
          <ThemedText variant="section">{author.name}</ThemedText>
        </View>
        <Icon name="chevron-right" color="muted" />
      </View>
      {Boolean(author.bio) && (
        <ThemedText color="muted" lines={4}>
          {author.bio}
        </ThemedText>
      )}
    </Card>
  );
}

export default function ArticleFooter({ article, onAuthorPress }) {
  const { t } = useTranslation();
  const { author, places, more_from_author } = article;
  return (
    <View style={styles.footer}>
      {places.length > 0 && (
        <Section title={t('news.places', { count: places.length })}>
          {places.map(place => (
            <LinkedPlaceCard key={place.id} place={place} />
          ))}
        </Section>
      )}
      {author && <AuthorSummary author={author} onPress={onAuthorPress} />}
      {more_from_author.length > 0 && (
        <Section
          title={t('news.moreFrom', { name: author.name })}
          onSeeAll={onAuthorPress}
        >
          <Card outlined divided>
            {more_from_author.map(card => (
              <ArticleRow
                key={card.id}
                article={card}
                details={['type', 'readingTime']}
              />
            ))}
          </Card>
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 20, paddingHorizontal: ARTICLE_GUTTER, paddingTop: 24 },
  author: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  authorName: { flex: 1 },
});
