import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EVENT_LIMITS, eventNoteSchema } from '@civar/domain/schemas/event';
import { useSetEventStatusMutation } from '../../../api/manage/events';
import Button from '../../../components/Button';
import FormField from '../../../components/form/FormField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import ConfirmSheet from '../../../components/modals/ConfirmSheet';
import { useCloseWithToast } from '../kit/useCloseWithToast';

const TRANSITIONS = {
  approve: { status: 'published', kind: 'primary', hasNote: true },
  reject: { status: 'rejected', kind: 'danger', hasNote: true },
  cancel: { status: 'cancelled', kind: 'danger' },
  reinstate: { status: 'published', kind: 'primary' },
};

/** Confirms and applies a status change. `transition` is a key of TRANSITIONS. */
export default function TransitionButton({ event, transition, style }) {
  const { t } = useTranslation();
  const { status, kind, hasNote } = TRANSITIONS[transition];
  const [isOpen, setOpen] = useState(false);
  const [setEventStatus, { isLoading }] = useSetEventStatusMutation();
  const form = useSchemaForm(eventNoteSchema, { note: '' });
  const closeWithToast = useCloseWithToast();
  const getText = key => t(`managedEvents.${transition}.${key}`);

  async function saveStatus({ note }) {
    const result = await setEventStatus({ event, status, note });
    // Also closes on a 409, so that the changed event is read before a retry.
    setOpen(false);
    return result;
  }

  return (
    <>
      <Button
        kind={kind}
        label={getText('label')}
        onPress={() => setOpen(true)}
        style={style}
      />
      <ConfirmSheet
        visible={isOpen}
        kind={kind}
        title={getText('title')}
        message={getText('message')}
        confirmLabel={getText('confirm')}
        busy={isLoading}
        onConfirm={form.submit(saveStatus, () =>
          closeWithToast(getText('done')),
        )}
        onClose={() => setOpen(false)}
      >
        {hasNote && (
          <FormField
            multiline
            form={form}
            name="note"
            label={t('managedEvents.note')}
            limit={EVENT_LIMITS.note}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
