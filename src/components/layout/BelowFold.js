import { useDeferredValue } from 'react';

/**
 * Mounts `children` in an interruptible render after the screen's first frame.
 * Use it last in a scroll view, so that nothing moves when they appear.
 */
export default function BelowFold({ children }) {
  return useDeferredValue(true, false) && children;
}
