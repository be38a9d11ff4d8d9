import { useTranslation } from 'react-i18next';
import { joinWithDot } from '@civar/domain/format/text';
import { useManagedAuthorsInfiniteQuery } from '../../../api/manage/news';
import Avatar from '../../../components/Avatar';
import ListRow from '../../../components/ListRow';
import ListScreen from '../kit/ListScreen';

export default function ManagedAuthorsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('news.segments.authors')}
      useListQuery={useManagedAuthorsInfiniteQuery}
      renderRow={({ id, name, beat, photo_url, article_count }) => (
        <ListRow
          leading={<Avatar name={name} path={photo_url} size={48} />}
          title={name}
          hint={joinWithDot(
            beat,
            t('news.author.count', { count: article_count }),
          )}
          onPress={() => navigation.navigate('AuthorEditor', { id })}
        />
      )}
      add={{
        label: t('manageAuthors.new'),
        onPress: () => navigation.navigate('AuthorEditor'),
      }}
      empty={{
        title: t('news.empty.authors'),
        hint: t('manageAuthors.emptyHint'),
      }}
    />
  );
}
