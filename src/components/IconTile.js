import { StyleSheet, View } from 'react-native';
import { getFillColor } from '../styles/colors';
import { useTheme } from '../styles/theme';
import Icon from './Icon';

/** An icon on a rounded square in the fill colour of `tone`. */
export default function IconTile({ icon, tone = 'link', size = 44, children }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: getFillColor(colors, tone),
        },
      ]}
    >
      {children ?? <Icon name={icon} size={size / 2} color={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
