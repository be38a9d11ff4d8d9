import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../../../components/Banner';
import NewAuthorButton from '../../authors/NewAuthorButton';
import FormSection from '../../kit/FormSection';
import SelectField from '../../kit/fields/SelectField';
import { useArticleEditor } from '../EditorContext';

function useOnlyAuthorDefault({ getValues, setValue }, authors) {
  const onlyAuthorId = authors?.length === 1 ? authors[0].id : null;
  useEffect(() => {
    if (onlyAuthorId && !getValues('author_id')) {
      setValue('author_id', onlyAuthorId);
    }
  }, [onlyAuthorId, getValues, setValue]);
}

export default function AuthorSection() {
  const { t } = useTranslation();
  const { form, authorsQuery } = useArticleEditor();
  const { data: authors, isError, refetch } = authorsQuery;
  const options = (authors ?? []).map(({ id, name, beat }) => ({
    value: id,
    label: name,
    hint: beat,
  }));
  useOnlyAuthorDefault(form, authors);

  return (
    <FormSection>
      {isError && !authors && (
        <Banner
          tone="warn"
          icon="cloud-off-outline"
          title={t('manageAuthors.loadFailed')}
          action={{ label: t('common.retry'), onPress: () => refetch() }}
        />
      )}
      <SelectField
        form={form}
        name="author_id"
        label={t('manageArticles.author')}
        hint={authors?.length === 0 && t('manageAuthors.emptyHint')}
        options={options}
      />
      <NewAuthorButton
        onCreate={({ id }) =>
          form.setValue('author_id', id, { shouldValidate: true })
        }
      />
    </FormSection>
  );
}
