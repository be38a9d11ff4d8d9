import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toTransparent } from '../../styles/colors';
import { HEADER_HEIGHT, RADIUS } from '../../styles/metrics';
import { createThemedStyles, useTheme } from '../../styles/theme';
import GradientOverlay from '../GradientOverlay';
import OfflineBar from '../states/OfflineBar';
import QueryView from '../states/QueryView';
import { DetailSkeleton } from '../states/skeletons';
import StaleBar from '../states/StaleBar';
import Header from './Header';
import { ScreenScroll } from './scrollViews';

const TITLE_SCROLL_THRESHOLD = 72;

/**
 * Layout for a single record. `cover`, `footer` and `children` are render
 * functions of the query's data. The header floats over the cover and turns
 * opaque once the cover scrolls out; `underHeader` is then pinned below it.
 * Other props go to `ScrollComponent`.
 */
export default function DetailScreen({
  query,
  title,
  actions,
  cover,
  coverHeight = 290,
  underHeader,
  footer,
  white,
  onScroll,
  ScrollComponent = ScreenScroll,
  children,
  ...scrollProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const [scrolled, setScrolled] = useState(false);
  const data = query.error?.status === 404 ? null : query.currentData;
  const coverView = data && cover?.(data);
  const threshold = coverView
    ? coverHeight - HEADER_HEIGHT - RADIUS.sheet
    : TITLE_SCROLL_THRESHOLD;

  function handleScroll(event) {
    setScrolled(event.nativeEvent.contentOffset.y > threshold);
    onScroll?.(event);
  }

  return (
    <View style={[styles.screen, white && styles.white]}>
      <View style={Boolean(coverView) && styles.overCover}>
        <Header
          title={scrolled && title}
          actions={data ? actions : []}
          floating={Boolean(coverView) && !scrolled}
        />
        {scrolled && underHeader}
        <OfflineBar />
        {data && <StaleBar query={query} />}
      </View>
      <QueryView query={query} skeleton={<DetailSkeleton />} staleBar={false}>
        {() => (
          <>
            <ScrollComponent
              onRefresh={query.refetch}
              onScroll={handleScroll}
              scrollEventThrottle={16}
              contentStyle={styles.content}
              {...scrollProps}
            >
              {Boolean(coverView) && (
                <View style={{ height: coverHeight + top }}>
                  {coverView}
                  <GradientOverlay
                    colors={[
                      `${colors.surface}B3`,
                      toTransparent(colors.surface),
                    ]}
                    style={{ height: top * 1.5 }}
                  />
                  <View style={styles.panelEdge} />
                </View>
              )}
              {children(data)}
            </ScrollComponent>
            {footer?.(data)}
          </>
        )}
      </QueryView>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.bg },
    white: { backgroundColor: colors.surface },
    overCover: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      zIndex: 1,
      pointerEvents: 'box-none',
    },
    content: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
    panelEdge: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: -1,
      height: RADIUS.sheet + 1,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
    },
  }),
);
