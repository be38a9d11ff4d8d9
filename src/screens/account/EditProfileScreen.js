import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Footer from '../../components/layout/Footer';
import Screen from '../../components/layout/Screen';
import { ScreenScroll } from '../../components/layout/scrollViews';
import MemberGate from '../../components/MemberGate';
import DiscardGuard from '../../components/modals/DiscardGuard';
import { useProfile } from '../../hooks/useProfile';
import { showToast } from '../../utils/toast';
import AvatarEditor from './AvatarEditor';
import { DisplayNameField } from './fields';
import { useDisplayNameForm } from './useDisplayNameForm';

function ProfileForm({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, submitForm } = useDisplayNameForm(profile, () => {
    showToast('ok', t('profile.edit.saved'));
    navigation.goBack();
  });
  const { isDirty, isSubmitting } = form.formState;

  return (
    <>
      <ScreenScroll>
        <AvatarEditor profile={profile} />
        <DisplayNameField form={form} onSubmit={submitForm} />
      </ScreenScroll>
      <Footer>
        <Button
          label={t('profile.edit.save')}
          busy={isSubmitting}
          onPress={submitForm}
        />
      </Footer>
      <DiscardGuard enabled={isDirty && !isSubmitting} />
    </>
  );
}

export default function EditProfileScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  return (
    <Screen white title={t('profile.edit.title')}>
      <MemberGate>
        <ProfileForm profile={profile} />
      </MemberGate>
    </Screen>
  );
}
