import { useState } from 'react';

const getHeight = ({ nativeEvent }) => nativeEvent.layout.height;

/**
 * Scrolls `listRef` past the roster, so that filter results show above the
 * keyboard. `minContentHeight` holds that offset when few rows match.
 */
export function useScrollPastRoster(listRef) {
  const [rosterHeight, setRosterHeight] = useState(0);
  const [listHeight, setListHeight] = useState(0);
  return {
    minContentHeight: rosterHeight + listHeight,
    onRosterLayout: event => setRosterHeight(getHeight(event)),
    onListLayout: event => setListHeight(getHeight(event)),
    scrollPastRoster: () =>
      listRef.current.scrollToOffset({ offset: rosterHeight, animated: false }),
  };
}
