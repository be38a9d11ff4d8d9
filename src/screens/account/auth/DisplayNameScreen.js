import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import { DisplayNameField } from '../fields';
import { useDisplayNameForm } from '../useDisplayNameForm';
import AuthLayout from './AuthLayout';

export default function DisplayNameScreen({ profile }) {
  const { t } = useTranslation();
  const { form, submitForm } = useDisplayNameForm(profile);
  return (
    <AuthLayout
      closable
      title={t('auth.name.title')}
      hint={t('auth.name.hint')}
    >
      <DisplayNameField autoFocus form={form} onSubmit={submitForm} />
      <Button
        label={t('auth.continue')}
        busy={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </AuthLayout>
  );
}
