import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';
import {
  MAX_AUTHOR_BIO_LENGTH,
  authorSchema,
} from '@civar/domain/schemas/author';
import {
  useDeleteAuthorMutation,
  useManagedAuthorQuery,
  useSaveAuthorMutation,
} from '../../../api/manage/news';
import Banner from '../../../components/Banner';
import FormField from '../../../components/form/FormField';
import DeleteButton from '../kit/DeleteButton';
import FormBody from '../kit/FormBody';
import FormScreen from '../kit/FormScreen';
import FormSection from '../kit/FormSection';
import ImageField from '../kit/fields/ImageField';
import { useCloseWithToast } from '../kit/useCloseWithToast';
import { useDraftForm } from '../kit/useDraftForm';
import AuthorNameFields from './AuthorNameFields';

const DEFAULTS = { name: '', beat: '', bio: '', photo_url: null };

function AuthorDeletion({ form, author: { id, name, article_count } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [deleteAuthor] = useDeleteAuthorMutation();
  if (article_count > 0) {
    return (
      <Banner
        icon="information-outline"
        title={t('manageAuthors.hasArticles', { count: article_count })}
        hint={t('manageAuthors.hasArticlesHint')}
        action={{
          label: t('manageAuthors.showArticles'),
          onPress: () =>
            navigation.navigate('ManagedArticles', { author: { id, name } }),
        }}
      />
    );
  }
  return (
    <DeleteButton
      form={form}
      label={t('manageAuthors.delete')}
      title={t('manageAuthors.deleteTitle')}
      message={t('manageAuthors.deleteMessage')}
      onDelete={() => deleteAuthor(id)}
    />
  );
}

function AuthorForm({ author }) {
  const { t } = useTranslation();
  const [saveAuthor] = useSaveAuthorMutation();
  const closeWithToast = useCloseWithToast();
  const form = useDraftForm({
    name: 'author',
    schema: authorSchema,
    record: author,
    defaults: DEFAULTS,
  });
  const saveAction = {
    label: t('manage.form.save'),
    onPress: form.submit(saveAuthor, () =>
      closeWithToast(t('manage.form.saved')),
    ),
  };

  return (
    <FormBody form={form} actions={[saveAction]}>
      <FormSection>
        <AuthorNameFields form={form} />
        <FormField
          multiline
          form={form}
          name="bio"
          label={t('manageAuthors.bio')}
          limit={MAX_AUTHOR_BIO_LENGTH}
        />
      </FormSection>
      <FormSection title={t('manageAuthors.photo')}>
        <ImageField
          round
          form={form}
          name="photo_url"
          label={t('manageAuthors.photo')}
        />
      </FormSection>
      {Boolean(author.id) && <AuthorDeletion form={form} author={author} />}
    </FormBody>
  );
}

export default function AuthorEditorScreen({ route }) {
  const { t } = useTranslation();
  const id = route.params?.id;
  const query = useManagedAuthorQuery(id ?? skipToken);
  return (
    <FormScreen
      title={t(id ? 'manageAuthors.edit' : 'manageAuthors.new')}
      query={query}
    >
      {author => <AuthorForm author={author} />}
    </FormScreen>
  );
}
