import { useTranslation } from 'react-i18next';
import { passwordResetSchema } from '@civar/domain/schemas/account';
import { useResetPasswordMutation } from '../../../api/auth';
import Button from '../../../components/Button';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { showToast } from '../../../utils/toast';
import { PasswordField } from '../fields';
import AuthLayout from './AuthLayout';
import CodeField from './CodeField';
import ResendLink from './ResendLink';
import { useChallenge } from './useChallenge';

export default function ResetPasswordScreen() {
  const { t } = useTranslation();
  const { id, fields } = useChallenge().challenge;
  const form = useSchemaForm(passwordResetSchema, {
    challenge_id: id,
    code: '',
    password: '',
  });
  const [resetPassword, { isLoading }] = useResetPasswordMutation();
  const submitForm = form.submit(resetPassword, () =>
    showToast('ok', t('auth.reset.done')),
  );

  return (
    <AuthLayout
      title={t('auth.reset.title')}
      hint={t('auth.reset.hint', { email: fields.email })}
    >
      <CodeField form={form} onComplete={() => form.setFocus('password')} />
      <PasswordField
        isNew
        form={form}
        label={t('auth.reset.password')}
        onSubmit={submitForm}
      />
      <Button
        label={t('auth.reset.submit')}
        busy={isLoading}
        onPress={submitForm}
      />
      <ResendLink form={form} />
    </AuthLayout>
  );
}
