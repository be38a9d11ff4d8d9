import { StyleSheet } from 'react-native';
import { canEditEvent, isEventOpen } from '@civar/domain/events';
import Button from '../../../components/Button';
import Footer from '../../../components/layout/Footer';
import { useNow } from '../../../hooks/useNow';
import { useProfile } from '../../../hooks/useProfile';
import TransitionButton from './TransitionButton';

const ADMIN_TRANSITIONS = { rejected: 'approve', cancelled: 'reinstate' };

export function DecisionActions({ event }) {
  return (
    <Footer style={styles.footer}>
      <TransitionButton
        event={event}
        transition="reject"
        style={styles.button}
      />
      <TransitionButton
        event={event}
        transition="approve"
        style={styles.button}
      />
    </Footer>
  );
}

export function EventActions({ event, editAction }) {
  const { role } = useProfile();
  const now = useNow();
  const canEdit = canEditEvent(event, role);
  const transition = isEventOpen(event, now)
    ? 'cancel'
    : role === 'admin' && ADMIN_TRANSITIONS[event.status];
  if (!canEdit && !transition) {
    return null;
  }
  return (
    <Footer style={styles.footer}>
      {canEdit && (
        <Button
          kind={transition ? 'secondary' : 'primary'}
          {...editAction}
          style={styles.button}
        />
      )}
      {transition && (
        <TransitionButton
          key={transition}
          event={event}
          transition={transition}
          style={styles.button}
        />
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row' },
  button: { flex: 1 },
});
