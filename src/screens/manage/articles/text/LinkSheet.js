import { useTranslation } from 'react-i18next';
import { linkSchema } from '@civar/domain/editor/link';
import Button from '../../../../components/Button';
import FormField from '../../../../components/form/FormField';
import { useSchemaForm } from '../../../../components/form/useSchemaForm';
import BottomSheet from '../../../../components/modals/BottomSheet';

/** Asks for a web address, calls `onSubmit(url)` and closes. */
export default function LinkSheet({ visible, onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(linkSchema, { url: '' });
  const submitLink = form.handleSubmit(({ url }) => {
    onClose();
    onSubmit(url);
    form.reset();
  });

  return (
    <BottomSheet
      visible={visible}
      title={t('manageArticles.format.link')}
      onClose={onClose}
    >
      <FormField
        autoFocus
        form={form}
        name="url"
        label={t('manageArticles.linkAddress')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitLink}
      />
      <Button label={t('manageArticles.addLink')} onPress={submitLink} />
    </BottomSheet>
  );
}
