import { skipToken } from '@reduxjs/toolkit/query/react';
import { articleSchema } from '@civar/domain/schemas/article';
import {
  useAllAuthorsQuery,
  useManagedArticleQuery,
} from '../../../api/manage/news';
import ScreenStack from '../../../navigation/ScreenStack';
import FormScreen, { RefetchRecordContext } from '../kit/FormScreen';
import { useCloseWithToast } from '../kit/useCloseWithToast';
import { useDraftForm } from '../kit/useDraftForm';
import { EditorContext } from './EditorContext';
import PreviewScreen from './PreviewScreen';
import PublishingScreen from './publishing/PublishingScreen';
import TextScreen from './text/TextScreen';

const STEPS = {
  ArticleText: TextScreen,
  ArticlePublishing: PublishingScreen,
  ArticlePreview: PreviewScreen,
};

const DEFAULTS = {
  title: '',
  body: '',
  cover_url: null,
  author_id: null,
  place_ids: [],
  published_at: null,
  notify_readers: false,
};

function ArticleForm({ article, type }) {
  const closeEditor = useCloseWithToast();
  const form = useDraftForm({
    // A new story and a new news item keep separate drafts.
    name: article.id ? 'article' : type,
    schema: articleSchema,
    record: article,
    defaults: { ...DEFAULTS, type },
  });
  const authorsQuery = useAllAuthorsQuery();
  return (
    <EditorContext value={{ article, form, authorsQuery, closeEditor }}>
      <ScreenStack screens={STEPS} />
    </EditorContext>
  );
}

/** A stack of steps over one form. `route.params` is `{id}`, or `{type}` for a new article. */
export default function ArticleEditorScreen({ route }) {
  const { id, type } = route.params;
  const query = useManagedArticleQuery(id ?? skipToken);
  const article = id ? query.currentData : {};
  if (!article || query.error?.status === 404) {
    return <FormScreen query={query} />;
  }
  return (
    <RefetchRecordContext value={query.refetch}>
      <ArticleForm article={article} type={type} />
    </RefetchRecordContext>
  );
}
