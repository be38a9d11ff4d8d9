import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toMs } from '@civar/domain/areaTime';
import { estimatePublicationState } from '@civar/domain/articles';
import { useSaveArticleMutation } from '../../../../api/manage/news';
import { useNow } from '../../../../hooks/useNow';
import { useArticleEditor } from '../EditorContext';

function getPrimaryActionName(article, publishedAt, now) {
  const isPublic = estimatePublicationState(article, now) === 'published';
  if (isPublic && publishedAt === article.published_at) {
    return 'save';
  }
  if (publishedAt && toMs(publishedAt) > now) {
    return 'schedule';
  }
  return isPublic ? 'save' : 'publish';
}

/** Returns the `FormBody` actions for the article's state and chosen time. */
export function useSubmitActions() {
  const { t } = useTranslation();
  const { article, form, closeEditor } = useArticleEditor();
  const [saveArticle] = useSaveArticleMutation();
  const publishedAt = useWatch({ control: form.control, name: 'published_at' });
  const primaryName = getPrimaryActionName(article, publishedAt, useNow());

  const createAction = (name, status, kind) => ({
    kind,
    label: t(`manageArticles.${name}.action`),
    onPress: form.submit(
      values => saveArticle({ ...values, status }),
      () => closeEditor(t(`manageArticles.${name}.done`)),
    ),
  });

  return [
    article.status !== 'published' &&
      createAction('saveDraft', 'draft', 'secondary'),
    createAction(primaryName, 'published', 'primary'),
  ];
}
