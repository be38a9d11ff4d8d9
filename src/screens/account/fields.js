import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH } from '@civar/domain/schemas/account';
import FormField from '../../components/form/FormField';
import IconButton from '../../components/IconButton';

/** The return key focuses the field named `next`, or else calls `onSubmit`. */
function AccountField({ form, next, onSubmit, ...props }) {
  return (
    <FormField
      form={form}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint={next ? 'next' : 'done'}
      submitBehavior={next ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={next ? () => form.setFocus(next) : onSubmit}
      {...props}
    />
  );
}

export function DisplayNameField(props) {
  const { t } = useTranslation();
  return (
    <AccountField
      name="display_name"
      label={t('auth.displayName')}
      hint={t('auth.displayNameHint')}
      icon="account-outline"
      autoCapitalize="words"
      autoComplete="name"
      {...props}
    />
  );
}

export function EmailField(props) {
  const { t } = useTranslation();
  return (
    <AccountField
      name="email"
      label={t('auth.email')}
      icon="email-outline"
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password with the field of this content type.
      textContentType="username"
      {...props}
    />
  );
}

export function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation();
  const [isVisible, setVisible] = useState(false);
  return (
    <AccountField
      name="password"
      label={t('auth.password')}
      hint={isNew && t('auth.passwordHint', { limit: MIN_PASSWORD_LENGTH })}
      icon="lock-outline"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="muted"
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
