import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'react-redux';
import { useAnimatedValue } from '../../../hooks/useAnimation';
import {
  articleFinished,
  readingPositionChanged,
  selectReadingPosition,
} from '../../../redux/slices/reading';

const SAVE_DEBOUNCE_MS = 250;

/**
 * Persists and restores the scroll position of the article `id`, and tracks
 * `progress` from 0 to 1. The position is relative to the article's height, so
 * it survives a change of text size. A finished article reopens at the top.
 */
export function useReadingPosition(id) {
  const { dispatch, getState } = useStore();
  const scrollRef = useRef(null);
  const saveTimer = useRef(null);
  const position = useRef(selectReadingPosition(getState(), id));
  const progress = useAnimatedValue(0);
  const [articleHeight, setArticleHeight] = useState(0);
  const windowHeight = useWindowDimensions().height;
  const fitsWindow = articleHeight > 0 && articleHeight <= windowHeight;

  useEffect(() => {
    if (fitsWindow) {
      dispatch(articleFinished(id));
    }
  }, [dispatch, id, fitsWindow]);

  useEffect(() => {
    const y = position.current * articleHeight;
    if (y > 0) {
      scrollRef.current?.scrollTo({ y, animated: false });
    }
  }, [articleHeight]);

  function onReaderLayout({ nativeEvent: { layout } }) {
    // An inactive screen can report a height of 0.
    if (layout.height > 0) {
      setArticleHeight(layout.y + layout.height);
    }
  }

  function onScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    if (articleHeight === 0 || layoutMeasurement.height === 0) {
      return;
    }
    const endOffset = Math.max(articleHeight - layoutMeasurement.height, 1);
    const isFinished = contentOffset.y >= endOffset;
    progress.setValue(contentOffset.y / endOffset);
    position.current = contentOffset.y / articleHeight;

    // The timer outlives the screen, so the last position is always saved.
    const action = isFinished
      ? articleFinished(id)
      : readingPositionChanged({ id, position: position.current });
    clearTimeout(saveTimer.current);
    saveTimer.current = setTimeout(() => dispatch(action), SAVE_DEBOUNCE_MS);
  }

  return { scrollRef, progress, onScroll, onReaderLayout };
}
