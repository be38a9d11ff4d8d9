import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import TextLink from '../../components/TextLink';
import { useOrigin } from '../../hooks/useOrigin';
import { changeSort } from '../../redux/slices/location';
import { OriginPlaceBanner, PositionBanner } from '../guide/originBanners';

/**
 * Shows the distance origin, or a link that requests the position while the
 * origin is unknown. `children` render beside the link.
 */
export default function NearestFirst({ children }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const origin = useOrigin();
  const [wasRequested, setWasRequested] = useState(false);

  function requestPosition() {
    setWasRequested(true);
    dispatch(changeSort('nearest'));
  }

  return (
    <>
      <OriginPlaceBanner />
      {wasRequested && <PositionBanner />}
      {(!origin || children) && (
        <View style={styles.links}>
          {!origin && (
            <TextLink
              icon="navigation-variant"
              label={t('location.nearestFirst')}
              onPress={requestPosition}
            />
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
