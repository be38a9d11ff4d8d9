import { useTranslation } from 'react-i18next';
import {
  useDeleteEventMutation,
  useManagedEventQuery,
} from '../../../api/manage/events';
import { useHasRole } from '../../../components/RoleGate';
import EventLayout from '../../../components/events/EventLayout';
import DeleteButton from '../kit/DeleteButton';
import { DecisionActions, EventActions } from './EventActions';
import StatusBanner from './StatusBanner';

/** Shows an event as readers would see it, with the caller's actions. */
export default function ManagedEventScreen({ route, navigation }) {
  const { t } = useTranslation();
  const isAdmin = useHasRole('admin');
  const query = useManagedEventQuery(route.params.id);
  const [deleteEvent] = useDeleteEventMutation();
  const event = query.currentData;
  const editAction = {
    icon: 'pencil-outline',
    label: t('managedEvents.edit'),
    onPress: () => navigation.navigate('EventEditor', { id: event.id }),
  };
  // Approve and Reject then fill the footer, so Edit moves to the header.
  const needsDecision = isAdmin && event?.status === 'pending';

  return (
    <EventLayout
      query={query}
      actions={[needsDecision && editAction]}
      banner={<StatusBanner event={event} />}
      footer={
        needsDecision ? (
          <DecisionActions event={event} />
        ) : (
          <EventActions event={event} editAction={editAction} />
        )
      }
    >
      {isAdmin && (
        <DeleteButton
          compact
          label={t('managedEvents.delete.label')}
          title={t('managedEvents.delete.title')}
          message={t('managedEvents.delete.message')}
          onDelete={() => deleteEvent(event.id)}
        />
      )}
    </EventLayout>
  );
}
