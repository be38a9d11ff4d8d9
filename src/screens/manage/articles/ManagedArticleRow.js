import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { estimatePublicationState } from '@civar/domain/articles';
import { joinWithDot } from '@civar/domain/format/text';
import Badge from '../../../components/Badge';
import ListRow from '../../../components/ListRow';
import ArticleCover from '../../../components/news/ArticleCover';
import { useDates } from '../../../hooks/useDates';
import { selectDraft } from '../../../redux/slices/drafts';
import { RADIUS } from '../../../styles/metrics';
import StatusBadge from '../kit/StatusBadge';
import { getDraftKey } from '../kit/useDraftForm';
import { formatDayAndTime } from './formatting';

export default function ManagedArticleRow({ article }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const { id, title, author, published_at, updated_at } = article;
  const hasDraft = useSelector(state =>
    Boolean(selectDraft(state, getDraftKey('article', id))),
  );
  const status = estimatePublicationState(article, dates.now);
  const date =
    status === 'draft'
      ? dates.formatTimeAgo(updated_at)
      : formatDayAndTime(published_at, dates);

  return (
    <ListRow
      leading={
        <ArticleCover article={article} size="small" style={styles.cover} />
      }
      title={title}
      hint={joinWithDot(date, author.name)}
      onPress={() => navigation.navigate('ArticleEditor', { id })}
    >
      <View style={styles.badges}>
        <StatusBadge status={status} />
        {hasDraft && <Badge tone="warn" label={t('manageArticles.unsent')} />}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  cover: { width: 64, height: 64, borderRadius: RADIUS.control },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 4 },
});
