import { StyleSheet } from 'react-native';
import { MAX_REVIEW_LENGTH } from '@civar/domain/schemas/review';
import FormField from '../../../components/form/FormField';

/** Long text scrolls inside the field, so it does not grow under the keyboard. */
export default function ReviewTextField(props) {
  return (
    <FormField
      multiline
      limit={MAX_REVIEW_LENGTH}
      inputStyle={styles.input}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 142 },
});
