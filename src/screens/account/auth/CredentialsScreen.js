import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { signInSchema } from '@civar/domain/schemas/account';
import { useSignInMutation } from '../../../api/auth';
import Button from '../../../components/Button';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import TextLink from '../../../components/TextLink';
import { EmailField, PasswordField } from '../fields';
import AuthLayout from './AuthLayout';
import FooterPrompt from './FooterPrompt';
import { useChallenge } from './useChallenge';

export default function CredentialsScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useSchemaForm(signInSchema, { email: '', password: '' });
  const [signIn, { isLoading }] = useSignInMutation();
  const { requestChallenge } = useChallenge();
  const [isRequestingCode, setRequestingCode] = useState(false);
  const submitForm = form.submit(signIn);
  const getEmailParams = () => ({ email: form.getValues('email').trim() });

  async function requestCode() {
    form.clearErrors('password');
    if (!(await form.trigger('email', { shouldFocus: true }))) {
      return;
    }
    setRequestingCode(true);
    const { data } = await requestChallenge('requestCode', getEmailParams());
    setRequestingCode(false);
    if (data) {
      navigation.navigate('VerifyCode');
    }
  }

  return (
    <AuthLayout
      closable
      title={t('auth.signIn.title')}
      hint={t('auth.signIn.hint')}
    >
      <EmailField form={form} next="password" />
      <View>
        <PasswordField form={form} onSubmit={submitForm} />
        <TextLink
          label={t('auth.signIn.forgot')}
          onPress={() =>
            navigation.navigate('ForgotPassword', getEmailParams())
          }
          style={styles.forgotLink}
        />
        <Button
          label={t('auth.signIn.submit')}
          busy={isLoading}
          onPress={submitForm}
        />
      </View>
      <Button
        kind="secondary"
        label={t('auth.signIn.byCode')}
        busy={isRequestingCode}
        onPress={requestCode}
      />
      <FooterPrompt
        question={t('auth.signIn.newHere')}
        label={t('auth.signUp.link')}
        onPress={() => navigation.navigate('SignUp', getEmailParams())}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  forgotLink: { alignSelf: 'flex-end', marginBottom: 4 },
});
