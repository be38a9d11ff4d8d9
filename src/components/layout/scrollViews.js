import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useImperativeHandle, useState } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../../device/DeviceContext';
import { useKeyboardAwareScrollRef } from '../../hooks/useKeyboard';
import { CARD_GAP, GUTTER } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';

/** Returns shared scroll props: padding, safe area and pull to refresh. */
function useScrollProps({ onRefresh, contentStyle, ...props }, spacing) {
  const { RefreshControl } = useDevice().views;
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const [refreshing, setRefreshing] = useState(false);

  async function handleRefresh() {
    setRefreshing(true);
    await onRefresh();
    setRefreshing(false);
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [
      styles.content,
      spacing,
      { paddingBottom: 24 + (aboveTabs ? 0 : bottom) },
      contentStyle,
    ],
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={handleRefresh}
        tintColor={colors.link}
        colors={[colors.link]}
        progressBackgroundColor={colors.surface}
      />
    ),
    ...props,
  };
}

/** A screen's ScrollView, with CARD_GAP between children. */
export function ScreenScroll({ ref, ...props }) {
  const scrollRef = useKeyboardAwareScrollRef();
  useImperativeHandle(ref, () => scrollRef.current);
  return (
    <ScrollView ref={scrollRef} {...useScrollProps(props, styles.spaced)} />
  );
}

/** A screen's FlatList. Items provide their own spacing. */
export function ScreenList(props) {
  return (
    <FlatList
      initialNumToRender={6}
      // A batch blocks the JavaScript thread, and so delays presses.
      maxToRenderPerBatch={4}
      windowSize={7}
      // On Android, clipping a row dismisses its open sheet and blurs its input.
      removeClippedSubviews={false}
      {...useScrollProps(props)}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: GUTTER },
  spaced: { gap: CARD_GAP },
});
