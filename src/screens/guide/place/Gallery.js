import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Badge from '../../../components/Badge';
import PlaceImage from '../../../components/places/PlaceImage';
import Touchable from '../../../components/Touchable';
import { useWidth } from '../../../hooks/useWidth';
import { GUTTER } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

/** A paged photo carousel. Pressing the counter advances it. */
export default memo(function Gallery({ place }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pagerRef = useRef(null);
  const [width, onLayout] = useWidth();
  const [activeIndex, setActiveIndex] = useState(0);
  const total = place.photos.length;

  return (
    <View onLayout={onLayout} style={StyleSheet.absoluteFill}>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setActiveIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {place.photos.map((path, index) => (
          <PlaceImage
            key={index}
            place={place}
            path={index <= activeIndex + 1 ? path : null}
            size="large"
            label={t('place.photo', { number: index + 1, total })}
            style={[styles.photo, { width }]}
          />
        ))}
      </ScrollView>
      {total > 1 && width > 0 && (
        <>
          <View style={styles.dots}>
            {place.photos.map((_, index) => (
              <View
                key={index}
                style={[styles.dot, index === activeIndex && styles.activeDot]}
              />
            ))}
          </View>
          <Touchable
            label={t('place.nextPhoto')}
            onPress={() =>
              pagerRef.current.scrollTo({
                x: ((activeIndex + 1) % total) * width,
              })
            }
            style={styles.counter}
          >
            <Badge
              tone="onCover"
              icon="image-multiple-outline"
              label={`${activeIndex + 1} / ${total}`}
            />
          </Touchable>
        </>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    photo: { height: '100%' },
    dots: {
      position: 'absolute',
      bottom: 35,
      alignSelf: 'center',
      flexDirection: 'row',
      gap: 5,
      padding: 6,
      borderRadius: 9,
      backgroundColor: colors.scrim,
    },
    dot: {
      width: 6,
      height: 6,
      borderRadius: 3,
      opacity: 0.6,
      backgroundColor: colors.onDeep,
    },
    activeDot: { width: 16, opacity: 1 },
    counter: {
      position: 'absolute',
      right: GUTTER,
      bottom: 22,
      justifyContent: 'center',
    },
  }),
);
