import { useState } from 'react';

/** Returns `[width, onLayout]`. `width` is 0 before the first layout. */
export function useWidth() {
  const [width, setWidth] = useState(0);
  // An inactive screen can report a width of 0.
  const onLayout = ({ nativeEvent }) =>
    nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width);
  return [width, onLayout];
}
