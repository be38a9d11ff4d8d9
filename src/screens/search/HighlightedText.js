import { StyleSheet } from 'react-native';
import { splitMatches } from '@civar/domain/search';
import ThemedText from '../../components/ThemedText';
import { createThemedStyles } from '../../styles/theme';

/** Renders `text` with `needles` highlighted. It must be inside a Text. */
export default function HighlightedText({ text, needles }) {
  const styles = useStyles();
  return splitMatches(text, needles).map((segment, index) =>
    segment.isMatch ? (
      <ThemedText
        key={index}
        variant={null}
        color="match"
        font="bold"
        style={styles.match}
      >
        {segment.text}
      </ThemedText>
    ) : (
      segment.text
    ),
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    match: { backgroundColor: colors.matchFill },
  }),
);
