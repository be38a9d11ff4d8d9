import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeDayHours, getWeekdayName } from '@civar/domain/format/hours';
import { WEEKDAYS } from '@civar/domain/hours';
import { typedPinSchema } from '@civar/domain/schemas/place';
import { validate } from '@civar/domain/schemas/validate';
import Badge from '../../../../components/Badge';
import PlaceMap from '../../../../components/places/PlaceMap';
import RemoteImage from '../../../../components/RemoteImage';
import ThemedText from '../../../../components/ThemedText';
import { useDates } from '../../../../hooks/useDates';
import { RADIUS } from '../../../../styles/metrics';
import { useFieldText } from './useFieldText';

function EmptyValue() {
  const { t } = useTranslation();
  return (
    <ThemedText color="muted" font="italic">
      {t('approvals.none')}
    </ThemedText>
  );
}

function TextValue({ field, values }) {
  const text = useFieldText(field, values[field]);
  if (!text) {
    return <EmptyValue />;
  }
  return <ThemedText selectable>{text}</ThemedText>;
}

function ImageValue({ field, values }) {
  const path = values[field];
  return path ? (
    <RemoteImage path={path} style={styles.photo} />
  ) : (
    <EmptyValue />
  );
}

/** A form holds its coordinates as text, which may be invalid. */
function PinValue({ values, placeName }) {
  const { value: pin } = validate(typedPinSchema, {
    lat: String(values.lat),
    lng: String(values.lng),
  });
  if (!pin) {
    return <EmptyValue />;
  }
  const { lat, lng } = pin;
  return (
    <>
      <View style={styles.map}>
        <PlaceMap place={{ name: placeName, lat, lng }} height={120} />
      </View>
      <ThemedText variant="caption" selectable>
        {lat.toFixed(5)}, {lng.toFixed(5)}
      </ThemedText>
    </>
  );
}

/** A photo that the other side lacks is shown at full width, with a badge. */
function PhotosValue({ values, otherValues, isNew }) {
  const { t } = useTranslation();
  if (values.photos.length === 0) {
    return <EmptyValue />;
  }
  return (
    <View style={styles.photos}>
      {values.photos.map((path, index) => {
        const isShared = otherValues.photos.includes(path);
        return (
          <RemoteImage
            key={path}
            path={path}
            size={isShared ? 'small' : 'medium'}
            label={t('manage.images.photo', { number: index + 1 })}
            style={[styles.photo, isShared && styles.sharedPhoto]}
          >
            {!isShared && (
              <Badge
                tone={isNew ? 'ok' : 'bad'}
                label={t(isNew ? 'approvals.added' : 'approvals.removed')}
                style={styles.photoBadge}
              />
            )}
          </RemoteImage>
        );
      })}
    </View>
  );
}

/** Lists only the weekdays that differ from the other side. */
function HoursValue({ values: { hours }, otherValues: { hours: otherHours } }) {
  const { t } = useTranslation();
  const dates = useDates();
  if (!hours) {
    return <EmptyValue />;
  }
  const isChanged = weekday =>
    !otherHours ||
    describeDayHours(hours[weekday], t) !==
      describeDayHours(otherHours[weekday], t);
  return WEEKDAYS.filter(isChanged).map(weekday => (
    <View key={weekday}>
      <ThemedText variant="label">{getWeekdayName(weekday, dates)}</ThemedText>
      <ThemedText>{describeDayHours(hours[weekday], t)}</ThemedText>
    </View>
  ));
}

const COMPONENTS = {
  pin: PinValue,
  photos: PhotosValue,
  hours: HoursValue,
  cover_url: ImageValue,
  image_url: ImageValue,
  photo_url: ImageValue,
};

/** Renders `field` from one side's `values`, in contrast to `otherValues`. */
export default function FieldValue(props) {
  const Component = COMPONENTS[props.field] ?? TextValue;
  return <Component {...props} />;
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', borderRadius: RADIUS.badge },
  photos: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    // Yoga collapses stretched items with an aspect ratio in a wrapped row.
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    rowGap: 4,
  },
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADIUS.badge },
  sharedPhoto: { width: '48.5%' },
  photoBadge: { margin: 4 },
});
