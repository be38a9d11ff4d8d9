import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { RADIUS } from '../styles/metrics';
import { useReducedMotion } from '../styles/motion';
import { useTheme } from '../styles/theme';
import { dismissToast, showCurrentToast } from '../utils/toast';
import Icon from './Icon';
import Touchable from './Touchable';
import ThemedText from './ThemedText';

const ICONS = { ok: 'check-circle-outline', bad: 'alert-circle-outline' };
// Clears the tab bar, a screen's footer and a sheet's last button.
const BOTTOM_OFFSET = 86;

function ToastMessage({ tone, title, hint }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      role="alert"
      style={[styles.toast, { backgroundColor: colors[tone] }]}
    >
      <Icon name={ICONS[tone]} size={24} color="surface" />
      <View style={styles.text}>
        <ThemedText variant="strong" color="surface">
          {title}
        </ThemedText>
        {Boolean(hint) && (
          <ThemedText variant="meta" color="surface">
            {hint}
          </ThemedText>
        )}
      </View>
      <Touchable onPress={dismissToast} style={styles.ok}>
        <ThemedText variant="label" color="surface" center>
          {t('common.ok')}
        </ThemedText>
      </Touchable>
    </View>
  );
}

const config = {
  message: ({ isVisible, props }) => isVisible && <ToastMessage {...props} />,
};

/**
 * Renders toasts. A modal covers the root host, so each BottomSheet mounts its
 * own; on unmount, the current toast moves to the remaining host.
 */
export default function ToastHost() {
  const { top, bottom } = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : 200;
  useEffect(() => showCurrentToast, []);
  return (
    <Toast
      type="message"
      config={config}
      topOffset={top + 8}
      bottomOffset={bottom + BOTTOM_OFFSET}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: 8,
    paddingLeft: 16,
    paddingRight: 8,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1 },
  ok: { justifyContent: 'center', paddingHorizontal: 4 },
});
