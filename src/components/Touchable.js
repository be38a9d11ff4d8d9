import { Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../styles/metrics';

/** A Pressable with the minimum touch size and pressed feedback. */
export default function Touchable({ role = 'button', label, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.7 },
});
