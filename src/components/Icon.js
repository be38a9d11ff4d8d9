import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { useTheme } from '../styles/theme';

/** Hidden from screen readers: the parent control provides the label. */
export default memo(function Icon({ name, size = 22, color = 'ink', style }) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
});
