import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { getFillColor } from '../styles/colors';
import { RADIUS } from '../styles/metrics';
import { createThemedStyles, useTheme } from '../styles/theme';
import Icon from './Icon';
import Touchable from './Touchable';
import ThemedText from './ThemedText';

const MESSAGE_WIDTH = 170;

/** An inline message. The optional `action` is `{label, onPress}`. */
export default function Banner({
  tone = 'info',
  icon,
  title,
  hint,
  action,
  style,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <View
      aria-live="polite"
      style={[
        styles.banner,
        { backgroundColor: getFillColor(colors, tone) },
        style,
      ]}
    >
      <View style={[styles.message, { flexBasis: MESSAGE_WIDTH * fontScale }]}>
        <Icon name={icon} size={24} color={tone} />
        <View style={styles.text}>
          <ThemedText variant="label">{title}</ThemedText>
          {Boolean(hint) && (
            <ThemedText variant="meta" color={tone}>
              {hint}
            </ThemedText>
          )}
        </View>
      </View>
      {action && (
        <Touchable
          label={action.label}
          onPress={action.onPress}
          style={styles.action}
        >
          <ThemedText variant="strong" color={tone} center>
            {action.label}
          </ThemedText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: 10,
      padding: 12,
      borderRadius: RADIUS.card,
    },
    // On narrow screens the action wraps below the message at full width.
    message: {
      flexGrow: 100,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
    },
    text: { flex: 1 },
    action: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: 14,
      borderRadius: RADIUS.control,
      backgroundColor: colors.surface,
    },
  }),
);
