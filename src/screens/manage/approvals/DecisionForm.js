import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import {
  MAX_NOTE_LENGTH,
  editDecisionSchema,
} from '@civar/domain/schemas/place';
import { useDecideEditMutation } from '../../../api/manage/pendingEdits';
import FormField from '../../../components/form/FormField';
import ConfirmSheet from '../../../components/modals/ConfirmSheet';
import FormBody from '../kit/FormBody';
import { useCloseWithToast } from '../kit/useCloseWithToast';
import { useDraftForm } from '../kit/useDraftForm';
import EditComparison from './EditComparison';

const noteSchema = v.pick(editDecisionSchema, ['note']);

const BUTTON_KINDS = { rejected: 'danger', approved: 'primary' };

export default function DecisionForm({ edit }) {
  const { t } = useTranslation();
  const closeWithToast = useCloseWithToast();
  const [decideEdit, { isLoading }] = useDecideEditMutation();
  const [sheet, setSheet] = useState({ status: 'approved', visible: false });
  const closeSheet = () => setSheet({ ...sheet, visible: false });
  const form = useDraftForm({
    name: 'editDecision',
    schema: noteSchema,
    record: edit,
    defaults: { note: '' },
  });

  const submitDecision = form.submit(
    values =>
      decideEdit({ ...values, status: sheet.status }).finally(closeSheet),
    ({ status }) =>
      closeWithToast(t(`manage.status.${status}`), t('approvals.notified')),
  );
  const actions = Object.entries(BUTTON_KINDS).map(([status, kind]) => ({
    label: t(`approvals.${status}.action`),
    kind,
    onPress: () => setSheet({ status, visible: true }),
  }));

  return (
    <FormBody form={form} actions={actions}>
      <EditComparison edit={edit} />
      <ConfirmSheet
        visible={sheet.visible}
        kind={BUTTON_KINDS[sheet.status]}
        title={t(`approvals.${sheet.status}.title`)}
        message={t(`approvals.${sheet.status}.message`)}
        confirmLabel={t(`approvals.${sheet.status}.confirm`)}
        busy={isLoading}
        onConfirm={submitDecision}
        onClose={closeSheet}
      >
        <FormField
          form={form}
          name="note"
          label={t('approvals.note')}
          limit={MAX_NOTE_LENGTH}
          multiline
        />
      </ConfirmSheet>
    </FormBody>
  );
}
