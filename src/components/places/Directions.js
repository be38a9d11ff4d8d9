import { createContext, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { joinWithDot } from '@civar/domain/format/text';
import { buildDirectionsLinks } from '@civar/domain/links';
import { useDevice } from '../../device/DeviceContext';
import { useLinks } from '../../hooks/useLinks';
import { useDistance } from '../../hooks/useOrigin';
import { prefsChanged } from '../../redux/slices/prefs';
import Button from '../Button';
import Card from '../Card';
import RadioOption from '../form/RadioOption';
import ListRow from '../ListRow';
import BottomSheet from '../modals/BottomSheet';
import PlaceMap from './PlaceMap';

const MODE_ICONS = { walking: 'walk', driving: 'car-outline' };

const DirectionsContext = createContext(null);

/** Returns a function that opens the directions sheet for a place. */
export const useDirections = () => useContext(DirectionsContext);

function DirectionsSheet({ place, visible, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { platform } = useDevice();
  const { openFirst } = useLinks();
  const mode = useSelector(state => state.prefs.travelMode);
  const distance = useDistance(place);
  const [primaryAddress, secondaryAddress] = [
    place.landmark,
    place.address,
  ].filter(Boolean);

  function openMaps() {
    openFirst(
      buildDirectionsLinks(place, mode, platform),
      place.address || `${place.lat}, ${place.lng}`,
    );
    onClose();
  }

  return (
    <BottomSheet
      visible={visible}
      title={t('place.directions')}
      subtitle={joinWithDot(place.name, distance?.label)}
      onClose={onClose}
      footer={
        <Button
          icon="directions"
          label={t('directions.open')}
          onPress={openMaps}
        />
      }
    >
      <Card outlined>
        <PlaceMap place={place} />
        <ListRow
          icon="map-marker-outline"
          title={primaryAddress ?? place.name}
          hint={secondaryAddress}
        />
      </Card>
      <View
        role="radiogroup"
        aria-label={t('directions.mode')}
        style={styles.modes}
      >
        {Object.entries(MODE_ICONS).map(([travelMode, icon]) => (
          <RadioOption
            key={travelMode}
            icon={icon}
            label={t(`directions.${travelMode}`)}
            selected={travelMode === mode}
            onPress={() => dispatch(prefsChanged({ travelMode }))}
            style={styles.mode}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

export function DirectionsProvider({ children }) {
  const [sheet, setSheet] = useState(null);
  const open = useCallback(place => setSheet({ place, visible: true }), []);
  return (
    <DirectionsContext value={open}>
      {children}
      {sheet && (
        <DirectionsSheet
          {...sheet}
          onClose={() => setSheet({ ...sheet, visible: false })}
        />
      )}
    </DirectionsContext>
  );
}

const styles = StyleSheet.create({
  modes: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  mode: { flexGrow: 1, flexBasis: 158 },
});
