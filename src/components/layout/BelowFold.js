import { useDeferredValue } from 'react';

/**
 * Mounts `children` in an interruptible render after the screen's first frame.
 * Anything after it moves when they appear, so it must be off screen too.
 */
export default function BelowFold({ children }) {
  return useDeferredValue(true, false) && children;
}
