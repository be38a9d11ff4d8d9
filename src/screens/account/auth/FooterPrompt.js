import { StyleSheet, View } from 'react-native';
import TextLink from '../../../components/TextLink';
import ThemedText from '../../../components/ThemedText';

/** A `question` followed by a link. Other props go to `TextLink`. */
export default function FooterPrompt({ question, ...linkProps }) {
  return (
    <View style={styles.prompt}>
      <ThemedText variant="label" font="regular" color="muted">
        {question}
      </ThemedText>
      <TextLink {...linkProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
  },
});
