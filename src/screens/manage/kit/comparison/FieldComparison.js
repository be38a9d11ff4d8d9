import { StyleSheet, View } from 'react-native';
import ThemedText from '../../../../components/ThemedText';
import { RADIUS } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';
import FieldValue from './FieldValue';

function ComparisonSide({ label, isHighlighted, ...valueProps }) {
  const styles = useStyles();
  return (
    <View style={[styles.side, isHighlighted && styles.highlighted]}>
      {Boolean(label) && (
        <ThemedText variant="overline" color={isHighlighted ? 'link' : 'muted'}>
          {label}
        </ThemedText>
      )}
      <FieldValue {...valueProps} />
    </View>
  );
}

/** Shows `field` of `oldValues` and `newValues` side by side. */
export default function FieldComparison({
  oldValues,
  newValues,
  oldLabel,
  newLabel,
  highlightsOld = false,
  style,
  ...valueProps
}) {
  const styles = useStyles();
  return (
    <View style={[styles.sides, style]}>
      <ComparisonSide
        {...valueProps}
        label={oldLabel}
        values={oldValues}
        otherValues={newValues}
        isHighlighted={highlightsOld}
      />
      <ComparisonSide
        {...valueProps}
        isNew
        label={newLabel}
        values={newValues}
        otherValues={oldValues}
        isHighlighted={!highlightsOld}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    sides: { flexDirection: 'row', gap: 6 },
    side: {
      flex: 1,
      gap: 6,
      padding: 8,
      borderRadius: RADIUS.control,
      backgroundColor: colors.sunken,
    },
    highlighted: { backgroundColor: colors.tint },
  }),
);
