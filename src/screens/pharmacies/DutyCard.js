import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  describeHandover,
  describeShift,
  formatShiftForSharing,
} from '@civar/domain/format/shifts';
import Badge from '../../components/Badge';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import { useDirections } from '../../components/places/Directions';
import Distance from '../../components/places/Distance';
import Touchable from '../../components/Touchable';
import IconTile from '../../components/IconTile';
import ThemedText from '../../components/ThemedText';
import { useDates } from '../../hooks/useDates';
import { useLinks } from '../../hooks/useLinks';
import { usePushScreen } from '../../navigation/usePushScreen';

/** `shift` is an item of `duty.shifts`, and `duty` is the result of `useDuty`. */
export default function DutyCard({ shift, duty }) {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const dates = useDates();
  const { call, sharePlace } = useLinks();
  const openDirections = useDirections();
  const { pharmacy } = shift;
  const { id, name, phone } = pharmacy;
  const locationLabel = pharmacy.landmark || pharmacy.address;
  const handover = describeHandover(shift, duty, t, dates);

  return (
    <Card padded>
      <Touchable onPress={() => pushScreen('Place', { id })} style={styles.top}>
        <IconTile tone="sign">
          <ThemedText variant="headline" color="sign" allowFontScaling={false}>
            E
          </ThemedText>
        </IconTile>
        <View style={styles.text}>
          <View style={styles.nameLine}>
            <ThemedText variant="title" style={styles.grow}>
              {name}
            </ThemedText>
            <Distance place={pharmacy} />
          </View>
          {Boolean(locationLabel) && (
            <ThemedText variant="meta" color="muted">
              {locationLabel}
            </ThemedText>
          )}
          <Badge
            {...describeShift(shift, duty, t, dates)}
            style={styles.badge}
          />
          {shift.note && (
            <ThemedText variant="meta" font="italic" style={styles.badge}>
              {shift.note}
            </ThemedText>
          )}
        </View>
      </Touchable>
      {handover && (
        <Banner tone="warn" icon="clock-alert-outline" {...handover} />
      )}
      <View style={styles.actions}>
        {phone && (
          <Button
            compact
            kind="tonal"
            icon="phone"
            label={t('place.call')}
            name={t('place.callNamed', { name })}
            onPress={() => call(phone)}
            style={styles.action}
          />
        )}
        <Button
          compact
          icon="directions"
          label={t('place.directions')}
          name={t('place.directionsNamed', { name })}
          onPress={() => openDirections(pharmacy)}
          style={styles.action}
        />
        <IconButton
          kind="tonal"
          icon="share-variant-outline"
          label={t('duty.shareNamed', { name })}
          onPress={() =>
            sharePlace(
              pharmacy,
              formatShiftForSharing(shift, t, dates),
              shift.note,
            )
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', gap: 12 },
  text: { flex: 1, gap: 2 },
  nameLine: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  grow: { flex: 1 },
  badge: { marginTop: 4 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
});
