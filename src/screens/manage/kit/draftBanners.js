import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../../components/Banner';
import ConfirmSheet from '../../../components/modals/ConfirmSheet';
import ConflictSheet from './comparison/ConflictSheet';

function DiscardBanner({ form, visible, ...bannerProps }) {
  const { t } = useTranslation();
  const [isConfirming, setConfirming] = useState(false);
  const action = {
    label: t('manage.form.discard'),
    onPress: () => setConfirming(true),
  };

  function discardDraft() {
    form.discardDraft();
    setConfirming(false);
  }

  return (
    <>
      {visible && <Banner action={action} {...bannerProps} />}
      <ConfirmSheet
        visible={isConfirming}
        title={t('manage.form.discardTitle')}
        message={t('manage.form.discardMessage')}
        confirmLabel={t('manage.form.discardConfirm')}
        onConfirm={discardDraft}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}

export function RestoredBanner({ form }) {
  const { t } = useTranslation();
  return (
    <DiscardBanner
      form={form}
      visible={form.isRestored && !form.hasConflict}
      icon="history"
      title={t('manage.form.restored')}
      hint={t('manage.form.restoredHint')}
    />
  );
}

export function ConflictBanner({ form }) {
  const { t } = useTranslation();
  const [isComparing, setComparing] = useState(false);
  const hasFieldConflict =
    form.hasConflict && form.conflictingFields.length > 0;
  const bannerProps = {
    tone: 'warn',
    icon: 'account-alert-outline',
    title: t('manage.form.conflict'),
    style: styles.conflict,
  };
  return (
    <>
      <DiscardBanner
        {...bannerProps}
        form={form}
        visible={form.hasConflict && !hasFieldConflict}
        hint={t('manage.form.conflictHint')}
      />
      {hasFieldConflict && (
        <Banner
          {...bannerProps}
          hint={t('manage.conflict.hint')}
          action={{
            label: t('manage.conflict.compare'),
            onPress: () => setComparing(true),
          }}
        />
      )}
      <ConflictSheet
        form={form}
        visible={isComparing}
        onClose={() => setComparing(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  conflict: { borderRadius: 0 },
});
