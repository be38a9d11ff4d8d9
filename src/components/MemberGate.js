import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../hooks/useProfile';
import { ScreenScroll } from './layout/scrollViews';
import EmptyState from './states/EmptyState';

/** Renders `children` for a member, and a sign-in prompt for a visitor. */
export default function MemberGate({ title, hint, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useProfile()) {
    return children;
  }
  return (
    <ScreenScroll>
      <EmptyState
        title={title ?? t('auth.required.title')}
        hint={hint ?? t('auth.required.hint')}
        action={{
          kind: 'primary',
          label: t('auth.signIn.submit'),
          onPress: () => navigation.navigate('SignIn'),
        }}
      />
    </ScreenScroll>
  );
}
