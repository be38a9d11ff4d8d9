import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { createSpring, createTiming, useReducedMotion } from '../styles/motion';

export const useAnimatedValue = initial =>
  useState(() => new Animated.Value(initial))[0];

/** Returns an Animated.Value that animates to `target` when it changes. */
export function useAnimatedTarget(target, duration) {
  const value = useAnimatedValue(target);
  const reduced = useReducedMotion();
  useEffect(() => {
    const animation = createTiming(value, target, reduced ? 0 : duration);
    animation.start();
    return () => animation.stop();
  }, [value, target, duration, reduced]);
  return value;
}

/** Returns a style that briefly scales up when `isActive` becomes true. */
export function usePopStyle(isActive) {
  const scale = useAnimatedValue(1);
  const reduced = useReducedMotion();
  const wasActive = useRef(isActive);
  useEffect(() => {
    if (isActive && !wasActive.current && !reduced) {
      Animated.sequence([
        createTiming(scale, 1.15, 90),
        createSpring(scale, 1),
      ]).start();
    }
    wasActive.current = isActive;
  }, [isActive, scale, reduced]);
  return { transform: [{ scale }] };
}
