import { createContext, useContext } from 'react';
import { Animated, Platform } from 'react-native';

const NATIVE_DRIVER = Platform.OS !== 'web';

/** Duration of the fade that replaces movement under Reduce Motion. */
export const FADE_MS = 150;

export const ReducedMotionContext = createContext(false);

export const useReducedMotion = () => useContext(ReducedMotionContext);

export const createTiming = (value, toValue, duration) =>
  Animated.timing(value, { toValue, duration, useNativeDriver: NATIVE_DRIVER });

export const createSpring = (value, toValue, config) =>
  Animated.spring(value, {
    toValue,
    useNativeDriver: NATIVE_DRIVER,
    ...config,
  });

/** Maps `value` from [0, 1] to [`from`, `to`], clamped. */
export const interpolateRange = (value, from, to) =>
  value.interpolate({
    inputRange: [0, 1],
    outputRange: [from, to],
    extrapolate: 'clamp',
  });
