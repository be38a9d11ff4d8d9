import { Image, StyleSheet, View } from 'react-native';
import logo from '../../../assets/art/mark.png';
import ThemedText from '../../components/ThemedText';

export default function Wordmark() {
  return (
    <View style={styles.wordmark}>
      <Image source={logo} style={styles.logo} />
      <ThemedText variant="headline">Civar</ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 8,
  },
  logo: { width: 32, height: 32 },
});
