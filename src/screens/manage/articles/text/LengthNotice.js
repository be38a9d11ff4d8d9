import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_ARTICLE_BODY_LENGTH } from '@civar/domain/schemas/article';
import ThemedText from '../../../../components/ThemedText';

const WARNING_THRESHOLD = 5000;

/** Shows how far the body is from its length limit, once it is close. */
export default function LengthNotice({ form }) {
  const { t } = useTranslation();
  const body = useWatch({ control: form.control, name: 'body' });
  const remainingCount = MAX_ARTICLE_BODY_LENGTH - body.length;
  if (remainingCount > WARNING_THRESHOLD) {
    return null;
  }
  const isTooLong = remainingCount < 0;
  return (
    <ThemedText
      variant="caption"
      color={isTooLong ? 'bad' : 'muted'}
      center
      style={styles.notice}
    >
      {t(isTooLong ? 'manageArticles.overLimit' : 'manageArticles.underLimit', {
        count: Math.abs(remainingCount),
      })}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 4 },
});
