import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Footer from '../../../components/layout/Footer';
import { ScreenScroll } from '../../../components/layout/scrollViews';
import ConfirmSheet from '../../../components/modals/ConfirmSheet';
import ThemedText from '../../../components/ThemedText';

const selectIsUploading = state =>
  Object.values(state.api.mutations).some(
    ({ endpointName, status }) =>
      endpointName === 'uploadImage' && status === 'pending',
  );

function FormActions({ form, actions }) {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const [pressedLabel, setPressedLabel] = useState(null);
  const isUploading = useSelector(selectIsUploading);
  return (
    <Footer>
      {Object.keys(errors).length > 0 && (
        <ThemedText variant="meta" color="bad" aria-live="polite" center>
          {t('manage.form.invalid')}
        </ThemedText>
      )}
      <View style={styles.actions}>
        {actions.filter(Boolean).map(({ onPress, ...action }) => (
          <Button
            key={action.label}
            busy={isSubmitting && pressedLabel === action.label}
            {...action}
            disabled={
              action.disabled ||
              isUploading ||
              (isSubmitting && pressedLabel !== action.label)
            }
            onPress={() => {
              setPressedLabel(action.label);
              onPress();
            }}
            style={styles.action}
          />
        ))}
      </View>
    </Footer>
  );
}

/**
 * Lays out a `useDraftForm` form: its draft and conflict notices, the scrolling
 * `children`, and a footer of `actions` (Button props; falsy items are skipped).
 */
export default function FormBody({ form, actions, children }) {
  const { t } = useTranslation();
  const [isRestored, setRestored] = useState(form.hasDraft);
  const [isConfirming, setConfirming] = useState(false);
  const discardAction = {
    label: t('manage.form.discard'),
    onPress: () => setConfirming(true),
  };

  function discardDraft() {
    form.discardDraft();
    setRestored(false);
    setConfirming(false);
  }

  return (
    <>
      {form.hasConflict && (
        <Banner
          tone="warn"
          icon="account-alert-outline"
          title={t('manage.form.conflict')}
          hint={t('manage.form.conflictHint')}
          action={discardAction}
          style={styles.conflict}
        />
      )}
      <ScreenScroll>
        {isRestored && form.hasDraft && !form.hasConflict && (
          <Banner
            icon="history"
            title={t('manage.form.restored')}
            hint={t('manage.form.restoredHint')}
            action={discardAction}
          />
        )}
        {children}
      </ScreenScroll>
      <FormActions form={form} actions={actions} />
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

const styles = StyleSheet.create({
  conflict: { borderRadius: 0 },
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1 },
});
