import { useTranslation } from 'react-i18next';
import { codeVerificationSchema } from '@civar/domain/schemas/account';
import { useVerifyCodeMutation } from '../../../api/auth';
import Button from '../../../components/Button';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import AuthLayout from './AuthLayout';
import CodeField from './CodeField';
import ResendLink from './ResendLink';
import { useChallenge } from './useChallenge';

export default function VerifyCodeScreen() {
  const { t } = useTranslation();
  const { id, fields } = useChallenge().challenge;
  const form = useSchemaForm(codeVerificationSchema, {
    challenge_id: id,
    code: '',
  });
  const [verifyCode, { isLoading }] = useVerifyCodeMutation();
  const submitForm = form.submit(verifyCode);

  return (
    <AuthLayout
      title={t('auth.code.title')}
      hint={t('auth.code.hint', { email: fields.email })}
    >
      <CodeField form={form} onComplete={submitForm} />
      <Button
        label={t('auth.continue')}
        busy={isLoading}
        onPress={submitForm}
      />
      <ResendLink form={form} />
    </AuthLayout>
  );
}
