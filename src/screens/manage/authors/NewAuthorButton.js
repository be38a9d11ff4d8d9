import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { authorSchema } from '@civar/domain/schemas/author';
import { useSaveAuthorMutation } from '../../../api/manage/news';
import Button from '../../../components/Button';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import BottomSheet from '../../../components/modals/BottomSheet';
import AuthorNameFields from './AuthorNameFields';

/** Creates an author in a sheet over the current form, then calls `onCreate(author)`. */
export default function NewAuthorButton({ onCreate }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const [saveAuthor, { isLoading }] = useSaveAuthorMutation();
  const form = useSchemaForm(authorSchema, { name: '', beat: '' });
  const createAuthor = form.submit(saveAuthor, author => {
    onCreate(author);
    setOpen(false);
    form.reset();
  });

  return (
    <>
      <Button
        compact
        kind="tonal"
        icon="account-plus-outline"
        label={t('manageAuthors.new')}
        onPress={() => setOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={t('manageAuthors.new')}
        subtitle={t('manageAuthors.newHint')}
        footer={
          <Button
            label={t('manageAuthors.add')}
            busy={isLoading}
            onPress={createAuthor}
          />
        }
        onClose={() => setOpen(false)}
      >
        <AuthorNameFields form={form} />
      </BottomSheet>
    </>
  );
}
