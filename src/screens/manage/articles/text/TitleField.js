import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import HelperText from '../../../../components/form/HelperText';
import ThemedText from '../../../../components/ThemedText';
import GrowingInput from './GrowingInput';

/** The article's type and title, styled as in the reader. Other props go to the input. */
export default function TitleField({
  form: { control, clearErrors },
  ...props
}) {
  const { t } = useTranslation();
  const type = useWatch({ control, name: 'type' });
  const { field, fieldState } = useController({ control, name: 'title' });

  function changeTitle(title) {
    field.onChange(title);
    clearErrors('title');
  }

  return (
    <View>
      <ThemedText variant="overline" color="link" heading={1}>
        {t(`news.types.${type}`)}
      </ThemedText>
      <GrowingInput
        {...props}
        ref={field.ref}
        variant="display"
        label={t('manageArticles.title')}
        placeholder={t('manageArticles.title')}
        aria-invalid={fieldState.invalid}
        value={field.value}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={changeTitle}
        style={styles.input}
      />
      <HelperText error={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { marginTop: 8 },
});
