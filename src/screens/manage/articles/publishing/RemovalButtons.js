import { useTranslation } from 'react-i18next';
import {
  useDeleteArticleMutation,
  useSaveArticleMutation,
} from '../../../../api/managedNews';
import ConfirmButton from '../../kit/ConfirmButton';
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

  async function deleteAndClose() {
    const { error } = await deleteArticle(article.id);
    if (!error) {
      form.discardDraft();
      closeEditor(t('manage.form.deleted'));
    }
  }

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
      <ConfirmButton
        icon="trash-can-outline"
        label={t('manageArticles.delete.action')}
        title={t('manageArticles.delete.title')}
        message={t('manageArticles.delete.message')}
        confirmLabel={t('manage.form.delete')}
        onConfirm={deleteAndClose}
      />
    </>
  );
}
