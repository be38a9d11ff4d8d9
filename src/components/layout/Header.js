import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, HEADER_HEIGHT } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import IconButton from '../IconButton';
import ThemedText from '../ThemedText';

/**
 * A screen header. `actions` are IconButton props and `trailing` is any other
 * element. `floating` hides the title and background. `hasBack` shows the back
 * button on the first screen of a nested stack.
 */
export default function Header({
  title,
  leading,
  actions = [],
  trailing,
  floating,
  hasBack,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { key } = useRoute();
  const { top } = useSafeAreaInsets();
  const { type, routes } = navigation.getState();
  const isPushed = type === 'stack' && routes[0].key !== key;
  const showsBack = hasBack ?? isPushed;
  const kind = floating ? 'round' : 'plain';

  return (
    <View
      style={[
        floating ? styles.transparent : styles.solid,
        { paddingTop: top },
      ]}
    >
      <View style={[styles.bar, floating && styles.floatingBar]}>
        {showsBack && (
          <IconButton
            kind={kind}
            icon="chevron-left"
            size={28}
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={[styles.heading, !showsBack && styles.indented]}>
          {leading}
          {Boolean(title) && !floating && (
            <ThemedText
              variant="header"
              heading={1}
              lines={1}
              maxFontSizeMultiplier={1.4}
              style={styles.title}
            >
              {title}
            </ThemedText>
          )}
        </View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
        {actions.map(
          (action, index) =>
            action && <IconButton key={index} kind={kind} {...action} />,
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    solid: { backgroundColor: colors.surface },
    transparent: { pointerEvents: 'box-none' },
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      height: HEADER_HEIGHT,
      paddingHorizontal: 6,
      pointerEvents: 'box-none',
    },
    floatingBar: { gap: 8, paddingHorizontal: GUTTER },
    heading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
    indented: { paddingLeft: 10 },
    title: { flex: 1 },
    trailing: { paddingHorizontal: 10 },
  }),
);
