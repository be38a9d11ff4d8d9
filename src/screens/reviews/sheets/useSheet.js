import { useState } from 'react';

/** `key` changes on each `open`, so a sheet rendered with it resets its state. */
export function useSheet() {
  const [openCount, setOpenCount] = useState(0);
  const [visible, setVisible] = useState(false);
  return {
    key: openCount,
    hasOpened: openCount > 0,
    props: { visible, onClose: () => setVisible(false) },
    open() {
      setOpenCount(count => count + 1);
      setVisible(true);
    },
  };
}
