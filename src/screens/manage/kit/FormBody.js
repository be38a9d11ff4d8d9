import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import Footer from '../../../components/layout/Footer';
import { ScreenScroll } from '../../../components/layout/scrollViews';
import ThemedText from '../../../components/ThemedText';
import { ConflictBanner, RestoredBanner } from './draftBanners';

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
  return (
    <>
      <ConflictBanner form={form} />
      <ScreenScroll>
        <RestoredBanner form={form} />
        {children}
      </ScreenScroll>
      <FormActions form={form} actions={actions} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1 },
});
