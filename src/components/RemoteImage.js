import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { buildImageUrl } from '@civar/domain/images';
import { selectOnline } from '../api/api';
import { useDevice } from '../device/DeviceContext';
import { getFillColor } from '../styles/colors';
import { useTheme } from '../styles/theme';
import Icon from './Icon';

/**
 * An uploaded image at `size` 'small', 'medium' or 'large', overlaid with
 * `children`. `placeholder` shows while loading or when `path` is empty.
 */
export default function RemoteImage({
  path,
  size = 'medium',
  label,
  icon = 'image-outline',
  tone = 'muted',
  placeholder = (
    <Icon name={icon} size={size === 'small' ? 24 : 44} color={tone} />
  ),
  style,
  children,
  ...imageProps
}) {
  const { serverUrl } = useDevice();
  const { colors } = useTheme();
  const [failed, setFailed] = useState(false);
  // The key changes on reconnect, which remounts and retries a failed image.
  const retryKey = useSelector(state => failed && selectOnline(state));
  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: getFillColor(colors, tone) },
        style,
      ]}
    >
      <View aria-hidden style={styles.placeholder}>
        {placeholder}
      </View>
      {Boolean(path) && (
        <Image
          key={retryKey}
          source={{ uri: buildImageUrl(serverUrl, path, size) }}
          aria-label={label}
          accessible={Boolean(label)}
          accessibilityIgnoresInvertColors
          onError={() => setFailed(true)}
          {...imageProps}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  placeholder: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
