import { useTranslation } from 'react-i18next';
import { signUpSchema } from '@civar/domain/schemas/account';
import Button from '../../../components/Button';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { DisplayNameField, EmailField, PasswordField } from '../fields';
import AuthLayout from './AuthLayout';
import FooterPrompt from './FooterPrompt';
import { useChallenge } from './useChallenge';

export default function SignUpScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { requestChallenge } = useChallenge();
  const form = useSchemaForm(signUpSchema, {
    display_name: '',
    email: route.params.email,
    password: '',
  });
  const submitForm = form.submit(
    fields => requestChallenge('signUp', fields),
    () => navigation.navigate('VerifyCode'),
  );

  return (
    <AuthLayout title={t('auth.signUp.title')} hint={t('auth.signUp.hint')}>
      <DisplayNameField form={form} next="email" />
      <EmailField form={form} next="password" />
      <PasswordField isNew form={form} onSubmit={submitForm} />
      <Button
        label={t('auth.signUp.submit')}
        busy={form.formState.isSubmitting}
        onPress={submitForm}
      />
      <FooterPrompt
        question={t('auth.signUp.privacy')}
        label={t('about.privacy')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </AuthLayout>
  );
}
