import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import Card from '../Card';

export function SkeletonBlock({
  width = '100%',
  height = 14,
  radius = RADIUS.badge,
}) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: radius,
        backgroundColor: colors.line,
      }}
    />
  );
}

const SkeletonLines = () => (
  <View style={styles.lines}>
    <SkeletonBlock width="62%" height={16} />
    <SkeletonBlock width="40%" height={12} />
  </View>
);

/** Skeleton for cards whose cover is `height` points high. */
export const CardsSkeleton = ({ height = 172 }) =>
  [1, 2, 3].map(key => (
    <Card key={key}>
      <SkeletonBlock height={height} radius={0} />
      <View style={styles.row}>
        <SkeletonLines />
        <SkeletonBlock width={56} />
      </View>
    </Card>
  ));

export const RowsSkeleton = () => (
  <Card divided>
    {[1, 2, 3, 4, 5, 6].map(key => (
      <View key={key} style={styles.row}>
        <SkeletonBlock width={48} height={48} radius={RADIUS.control} />
        <SkeletonLines />
      </View>
    ))}
  </Card>
);

export const DetailSkeleton = () => (
  <>
    <SkeletonBlock height={220} radius={RADIUS.card} />
    <SkeletonBlock width="24%" height={12} />
    <SkeletonBlock width="70%" height={28} />
    <SkeletonBlock height={64} radius={RADIUS.control} />
    <SkeletonBlock />
    <SkeletonBlock />
    <SkeletonBlock width="55%" />
  </>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 16 },
  lines: { flex: 1, gap: 10 },
});
