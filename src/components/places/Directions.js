import { createContext, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { getWalkingMinutes } from '@civar/domain/distance';
import { joinWithDot } from '@civar/domain/format/text';
import { buildDirectionsLinks } from '@civar/domain/links';
import { useDevice } from '../../device/DeviceContext';
import { useLinks } from '../../hooks/useLinks';
import { useDistance } from '../../hooks/useOrigin';
import { prefsChanged } from '../../redux/slices/prefs';
import Button from '../Button';
import Card from '../Card';
import RadioGroup from '../form/RadioGroup';
import RadioOption from '../form/RadioOption';
import ListRow from '../ListRow';
import BottomSheet from '../modals/BottomSheet';
import PlaceMap from './PlaceMap';

const MODE_ICONS = { walking: 'walk', driving: 'car-outline' };
const MODE_WIDTH = 158;

const DirectionsContext = createContext(null);

/** Returns a function that opens the directions sheet for a place. */
export const useDirections = () => useContext(DirectionsContext);

/** Defaults to driving beyond walking distance, else to the last selection. */
function useTravelMode(distance) {
  const dispatch = useDispatch();
  const storedMode = useSelector(state => state.prefs.travelMode);
  const [wasSelected, setWasSelected] = useState(false);
  const isTooFarToWalk = distance && !getWalkingMinutes(distance.metres);

  function selectMode(travelMode) {
    setWasSelected(true);
    dispatch(prefsChanged({ travelMode }));
  }

  return [isTooFarToWalk && !wasSelected ? 'driving' : storedMode, selectMode];
}

function DirectionsSheet({ place, visible, onClose }) {
  const { t } = useTranslation();
  const { platform } = useDevice();
  const { fontScale } = useWindowDimensions();
  const { openFirst } = useLinks();
  const distance = useDistance(place);
  const [mode, selectMode] = useTravelMode(distance);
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
      <RadioGroup label={t('directions.mode')} style={styles.modes}>
        {Object.entries(MODE_ICONS).map(([travelMode, icon]) => (
          <RadioOption
            key={travelMode}
            icon={icon}
            label={t(`directions.${travelMode}`)}
            selected={travelMode === mode}
            onPress={() => selectMode(travelMode)}
            style={[styles.mode, { flexBasis: MODE_WIDTH * fontScale }]}
          />
        ))}
      </RadioGroup>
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
          key={sheet.place.id}
          {...sheet}
          onClose={() => setSheet({ ...sheet, visible: false })}
        />
      )}
    </DirectionsContext>
  );
}

const styles = StyleSheet.create({
  modes: { flexDirection: 'row', flexWrap: 'wrap' },
  mode: { flexGrow: 1, flexShrink: 1 },
});
