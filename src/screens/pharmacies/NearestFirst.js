import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import Banner from '../../components/Banner';
import TextLink from '../../components/TextLink';
import { useOrigin } from '../../hooks/useOrigin';
import { changeSort } from '../../redux/slices/location';
import {
  OriginPlaceBanner,
  PositionBanner,
} from '../../components/places/originBanners';

/**
 * Shows the distance origin, or offers to request the position while the origin
 * is unknown. The offer is a link beside `children`. If only `visibleCount` of
 * `shiftCount` cards show, it is a banner, because a hidden one may be nearer.
 */
export default function NearestFirst({ shiftCount, visibleCount, children }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const origin = useOrigin();
  const [wasRequested, setWasRequested] = useState(false);
  const isOffered = !origin && !wasRequested;
  const showsBanner = isOffered && shiftCount > visibleCount;
  const showsLink = isOffered && !showsBanner;

  const requestAction = {
    label: t('location.nearestFirst'),
    onPress() {
      setWasRequested(true);
      dispatch(changeSort('nearest'));
    },
  };

  return (
    <>
      <OriginPlaceBanner />
      {wasRequested && <PositionBanner />}
      {showsBanner && (
        <Banner
          icon="navigation-variant"
          title={t('duty.total', { count: shiftCount })}
          hint={t('duty.sortedFromCenter')}
          action={requestAction}
        />
      )}
      {(showsLink || children) && (
        <View style={styles.links}>
          {showsLink && (
            <TextLink icon="navigation-variant" {...requestAction} />
          )}
          {children}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: 12,
    marginVertical: -8,
  },
});
