import { useTranslation } from 'react-i18next';
import {
  useDeleteArticleMutation,
  useSaveArticleMutation,
} from '../../../../api/manage/news';
import ConfirmButton from '../../kit/ConfirmButton';
import DeleteButton from '../../kit/DeleteButton';
import { useArticleEditor } from '../EditorContext';

/** Unpublishes or deletes the stored article. */
export default function RemovalButtons() {
  const { t } = useTranslation();
  const { article, form, closeEditor } = useArticleEditor();
  const [saveArticle] = useSaveArticleMutation();
  const [deleteArticle] = useDeleteArticleMutation();

  const unpublishArticle = form.submit(
    values => saveArticle({ ...values, status: 'draft', published_at: null }),
    () => closeEditor(t('manageArticles.unpublish.done')),
  );

  return (
    <>
      {article.status === 'published' && (
        <ConfirmButton
          kind="secondary"
          icon="eye-off-outline"
          label={t('manageArticles.unpublish.action')}
          title={t('manageArticles.unpublish.title')}
          message={t('manageArticles.unpublish.message')}
          confirmLabel={t('manageArticles.unpublish.confirm')}
          onConfirm={unpublishArticle}
        />
      )}
      <DeleteButton
        form={form}
        label={t('manageArticles.delete.action')}
        title={t('manageArticles.delete.title')}
        message={t('manageArticles.delete.message')}
        onDelete={() => deleteArticle(article.id)}
        onDeleted={closeEditor}
      />
    </>
  );
}
