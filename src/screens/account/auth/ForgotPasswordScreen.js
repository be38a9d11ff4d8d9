import { useTranslation } from 'react-i18next';
import { codeRequestSchema } from '@civar/domain/schemas/account';
import Button from '../../../components/Button';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { EmailField } from '../fields';
import AuthLayout from './AuthLayout';
import { useChallenge } from './useChallenge';

export default function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { requestChallenge } = useChallenge();
  const form = useSchemaForm(codeRequestSchema, { email: route.params.email });
  const submitForm = form.submit(
    fields => requestChallenge('requestReset', fields),
    () => navigation.navigate('ResetPassword'),
  );

  return (
    <AuthLayout title={t('auth.forgot.title')} hint={t('auth.forgot.hint')}>
      <EmailField form={form} onSubmit={submitForm} />
      <Button
        label={t('auth.forgot.submit')}
        busy={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </AuthLayout>
  );
}
