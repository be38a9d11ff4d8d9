import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import FormField from '../../../components/form/FormField';
import PlaceMap from '../../../components/places/PlaceMap';
import { useArea } from '../../../hooks/useArea';
import { RADIUS } from '../../../styles/metrics';
import PinCandidates from './PinCandidates';
import { usePinEditor } from './usePinEditor';

function PinStatus({ status }) {
  const { t } = useTranslation();
  const isPrecise = status === 'door' || status === 'position';
  return (
    <Banner
      tone={isPrecise ? 'ok' : 'warn'}
      icon={isPrecise ? 'map-marker-check-outline' : 'map-marker-alert-outline'}
      title={t([`managePlaces.pin.${status}`, `location.${status}`])}
      hint={t('managePlaces.pin.hint', { context: status })}
    />
  );
}

export default function LocationFields({ form }) {
  const { t } = useTranslation();
  const { center } = useArea();
  const editor = usePinEditor(form);
  const { pin, status } = editor;
  const hasAddress =
    useWatch({ control: form.control, name: 'address' }).trim() !== '';

  return (
    <>
      <FormField
        form={form}
        name="address"
        label={t('managePlaces.fields.address')}
        autoCapitalize="words"
        onChange={editor.clearResult}
        onBlur={() => hasAddress && !pin && editor.movePinToAddress()}
      />
      <View style={styles.row}>
        <Button
          compact
          kind="tonal"
          icon="map-search-outline"
          label={t('managePlaces.pin.find')}
          busy={editor.isGeocoding}
          disabled={!hasAddress}
          onPress={editor.movePinToAddress}
          style={styles.cell}
        />
        <Button
          compact
          kind="tonal"
          icon="crosshairs-gps"
          label={t('managePlaces.pin.locate')}
          busy={editor.isLocating}
          onPress={editor.movePinToPosition}
          style={styles.cell}
        />
      </View>
      {(pin || ['notFound', 'ambiguous'].includes(status)) && (
        <PlaceMap
          place={pin ?? center}
          height={220}
          label={t('managePlaces.pin.map')}
          onMovePin={editor.movePin}
          style={styles.map}
        />
      )}
      {status && <PinStatus status={status} />}
      {editor.candidates.length > 0 && (
        <PinCandidates
          candidates={editor.candidates}
          pin={pin}
          onSelect={candidate => editor.movePin(candidate, candidate.precision)}
        />
      )}
      <View style={styles.row}>
        {['lat', 'lng'].map(name => (
          <FormField
            key={name}
            form={form}
            name={name}
            label={t(`managePlaces.fields.${name}`)}
            inputMode="decimal"
            onChangeText={text => editor.changeCoordinate(name, text)}
            style={styles.cell}
          />
        ))}
      </View>
      <FormField
        form={form}
        name="landmark"
        label={t('managePlaces.fields.landmark')}
        hint={t('managePlaces.landmarkHint')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  cell: { flex: 1 },
  map: { overflow: 'hidden', borderRadius: RADIUS.control },
});
