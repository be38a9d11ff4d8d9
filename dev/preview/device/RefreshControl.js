import { useEffect, useEffectEvent, useRef } from 'react';
import Spinner from '../../../src/components/states/Spinner.js';

const PULL_THRESHOLD = 90;
const SPINNER_STYLE = { padding: 12 };

/** Calls `onRefresh` after a downward touch or mouse drag at scroll offset 0. */
export default function RefreshControl({ refreshing, onRefresh }) {
  const elementRef = useRef(null);
  const handlePull = useEffectEvent(distance => {
    if (distance > PULL_THRESHOLD && !refreshing) {
      onRefresh();
    }
  });

  useEffect(() => {
    // react-native-web renders the refresh control inside the scroll element.
    const scrollElement = elementRef.current.parentElement;
    const controller = new AbortController();
    const addListener = (type, listener) =>
      scrollElement.addEventListener(type, listener, {
        capture: true,
        signal: controller.signal,
      });
    let startY = Infinity;
    addListener('pointerdown', event => {
      startY = scrollElement.scrollTop > 0 ? Infinity : event.clientY;
    });
    addListener('mouseup', event => handlePull(event.clientY - startY));
    addListener('touchend', event =>
      handlePull(event.changedTouches[0].clientY - startY),
    );
    return () => controller.abort();
  }, []);

  return (
    <div ref={elementRef}>
      {refreshing && <Spinner style={SPINNER_STYLE} />}
    </div>
  );
}
