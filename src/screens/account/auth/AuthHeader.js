import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../../../components/IconButton';
import { GUTTER, RADIUS } from '../../../styles/metrics';
import TownBackground from '../TownBackground';

/** The orange header. Without a `height` it shows only the button. */
export default function AuthHeader({ height, closable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { height, paddingTop: top + 8 }]}>
      {isFocused && <StatusBar barStyle="dark-content" />}
      <TownBackground showIllustration={Boolean(height)} />
      <IconButton
        kind="round"
        icon={closable ? 'close' : 'chevron-left'}
        label={t(closable ? 'common.close' : 'common.back')}
        onPress={() => navigation.goBack()}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    overflow: 'hidden',
    paddingBottom: 12,
    borderBottomLeftRadius: RADIUS.band,
    borderBottomRightRadius: RADIUS.band,
  },
  button: { alignSelf: 'flex-start', marginLeft: GUTTER },
});
