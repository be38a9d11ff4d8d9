import { formatPhone } from '@civar/domain/phone';
import { createPlaceFormSchema } from '@civar/domain/schemas/place';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { useArea } from '../../../hooks/useArea';
import { useDraftForm } from '../kit/useDraftForm';

const toFormValues = place => ({
  name: place.name ?? '',
  category_id: place.category_id ?? null,
  description: place.description ?? '',
  phone: place.phone ? formatPhone(place.phone) : '',
  website: place.website ?? '',
  address: place.address ?? '',
  landmark: place.landmark ?? '',
  lat: String(place.lat ?? ''),
  lng: String(place.lng ?? ''),
  hours: place.hours ?? null,
  photos: place.photos ?? [],
});

const usePlaceSchema = () => createPlaceFormSchema(useArea().phone_code);

export const usePlaceForm = place =>
  useDraftForm({
    name: 'place',
    schema: usePlaceSchema(),
    defaults: toFormValues({}),
    record: { ...place, ...toFormValues(place) },
  });

/** A form for a new place that starts from `fields` and keeps no draft. */
export const usePrefilledPlaceForm = fields =>
  useSchemaForm(usePlaceSchema(), toFormValues(fields));
