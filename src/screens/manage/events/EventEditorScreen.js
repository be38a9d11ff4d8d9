import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';
import {
  EVENT_LIMITS,
  eventSchema,
  ownerEventSchema,
} from '@civar/domain/schemas/event';
import {
  useManagedEventQuery,
  useSaveEventMutation,
} from '../../../api/manage/events';
import FormField from '../../../components/form/FormField';
import { useProfile } from '../../../hooks/useProfile';
import FormBody from '../kit/FormBody';
import FormScreen from '../kit/FormScreen';
import FormSection from '../kit/FormSection';
import ImageField from '../kit/fields/ImageField';
import { useCloseWithToast } from '../kit/useCloseWithToast';
import { useDraftForm } from '../kit/useDraftForm';
import EventTimeFields from './EventTimeFields';
import StatusBanner from './StatusBanner';
import VenueField from './VenueField';

const DEFAULTS = {
  title: '',
  body: '',
  image_url: null,
  starts_at: null,
  ends_at: null,
};

/** Returns the translation keys of the submit button and its success toast. */
function getSubmitKeys(event, isAdmin) {
  if (!isAdmin) {
    return ['manage.form.submit', 'managedEvents.submitted'];
  }
  return event.id
    ? ['manage.form.save', 'manage.form.saved']
    : ['manage.form.publish', 'managedEvents.approve.done'];
}

function EventForm({ event }) {
  const { t } = useTranslation();
  const { role, owned_place_ids } = useProfile();
  const isAdmin = role === 'admin';
  const hasOneVenue = !isAdmin && owned_place_ids.length === 1;
  const [saveEvent] = useSaveEventMutation();
  const closeWithToast = useCloseWithToast();
  const form = useDraftForm({
    name: 'event',
    schema: isAdmin ? eventSchema : ownerEventSchema,
    record: event,
    defaults: {
      ...DEFAULTS,
      place_id: hasOneVenue ? owned_place_ids[0] : null,
    },
  });
  const [labelKey, toastKey] = getSubmitKeys(event, isAdmin);
  const submitAction = {
    label: t(labelKey),
    onPress: form.submit(saveEvent, () => closeWithToast(t(toastKey))),
  };

  return (
    <FormBody form={form} actions={[submitAction]}>
      {event.status === 'rejected' && <StatusBanner event={event} />}
      <FormSection title={t('managedEvents.sections.details')}>
        <FormField
          form={form}
          name="title"
          label={t('managedEvents.fields.title')}
        />
        <FormField
          multiline
          form={form}
          name="body"
          label={t('managedEvents.fields.body')}
          limit={EVENT_LIMITS.body}
        />
        <VenueField form={form} savedPlace={event.place} />
      </FormSection>
      <FormSection
        title={t('managedEvents.sections.time')}
        hint={event.status === 'published' && t('managedEvents.timeHint')}
      >
        <EventTimeFields form={form} />
      </FormSection>
      <FormSection title={t('managedEvents.fields.image')}>
        <ImageField
          form={form}
          name="image_url"
          label={t('managedEvents.fields.image')}
        />
      </FormSection>
    </FormBody>
  );
}

export default function EventEditorScreen({ route }) {
  const { t } = useTranslation();
  const id = route.params?.id;
  const query = useManagedEventQuery(id ?? skipToken);
  return (
    <FormScreen
      title={t(id ? 'managedEvents.editTitle' : 'managedEvents.new')}
      query={query}
    >
      {event => <EventForm event={event} />}
    </FormScreen>
  );
}
