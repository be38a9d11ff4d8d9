import { formatPhone } from '@civar/domain/phone';
import { createPlaceFormSchema } from '@civar/domain/schemas/place';
import { useArea } from '../../../hooks/useArea';
import { useDraftForm } from '../kit/useDraftForm';

const DEFAULTS = {
  name: '',
  category_id: null,
  description: '',
  phone: '',
  website: '',
  address: '',
  landmark: '',
  lat: '',
  lng: '',
  hours: null,
  photos: [],
};

export const usePlaceForm = place =>
  useDraftForm({
    name: 'place',
    schema: createPlaceFormSchema(useArea().phone_code),
    defaults: DEFAULTS,
    record: {
      ...place,
      phone: place.phone && formatPhone(place.phone),
      lat: place.lat?.toString(),
      lng: place.lng?.toString(),
    },
  });
