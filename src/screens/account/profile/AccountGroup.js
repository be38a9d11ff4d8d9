import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useSignOutMutation } from '../../../api/auth';
import { describeFieldError } from '../../../api/errors';
import { useDeleteAccountMutation } from '../../../api/me';
import Banner from '../../../components/Banner';
import ConfirmSheet from '../../../components/modals/ConfirmSheet';
import { clearSession } from '../../../redux/slices/session';
import { showToast } from '../../../utils/toast';
import ProfileGroup from './ProfileGroup';
import ProfileRow from './ProfileRow';

/** A row that opens a `ConfirmSheet`. Other props go to the sheet. */
function ConfirmRow({ icon, color, label, ...sheetProps }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ProfileRow
        icon={icon}
        color={color}
        title={label}
        chevron={false}
        onPress={() => setOpen(true)}
      />
      <ConfirmSheet
        {...sheetProps}
        visible={isOpen}
        confirmLabel={label}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

function SignOutRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [signOut, { isLoading }] = useSignOutMutation();

  async function confirmSignOut() {
    await signOut();
    // The local session is cleared even if the request failed.
    await dispatch(clearSession());
    showToast('ok', t('profile.signOut.done'));
  }

  return (
    <ConfirmRow
      icon="logout"
      color="ink"
      kind="primary"
      label={t('profile.signOut.label')}
      title={t('profile.signOut.title')}
      message={t('profile.signOut.message')}
      busy={isLoading}
      onConfirm={confirmSignOut}
    />
  );
}

function DeleteAccountRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [deleteAccount, { isLoading, error }] = useDeleteAccountMutation();
  const roleError = error?.fields?.role;

  async function confirmDeletion() {
    const result = await deleteAccount();
    if (!result.error) {
      await dispatch(clearSession());
      showToast('ok', t('profile.delete.done'));
    }
  }

  return (
    <ConfirmRow
      icon="trash-can-outline"
      color="bad"
      label={t('profile.delete.label')}
      title={t('profile.delete.title')}
      message={t('profile.delete.message')}
      busy={isLoading}
      onConfirm={confirmDeletion}
    >
      {roleError && (
        <Banner
          tone="warn"
          icon="shield-account-outline"
          title={describeFieldError(roleError)}
        />
      )}
    </ConfirmRow>
  );
}

export default function AccountGroup() {
  return (
    <ProfileGroup>
      <SignOutRow />
      <DeleteAccountRow />
    </ProfileGroup>
  );
}
