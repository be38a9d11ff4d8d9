import { Image, StyleSheet, View } from 'react-native';
import illustration from '../../../assets/art/town.png';
import GradientOverlay from '../../components/GradientOverlay';
import { useTheme } from '../../styles/theme';

/** Fills its parent with the brand gradient and the town illustration. */
export default function TownBackground({ showIllustration = true }) {
  const { colors } = useTheme();
  return (
    <>
      <GradientOverlay colors={[colors.action, colors.brand]} />
      {showIllustration && (
        <View style={styles.canvas}>
          <Image source={illustration} style={styles.illustration} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', bottom: 0, width: '100%', aspectRatio: 1.95 },
  illustration: { width: '100%', height: '100%' },
});
