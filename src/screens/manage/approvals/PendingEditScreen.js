import { useTranslation } from 'react-i18next';
import {
  usePendingEditQuery,
  useWithdrawEditMutation,
} from '../../../api/manage/pendingEdits';
import { ScreenScroll } from '../../../components/layout/scrollViews';
import { useHasRole } from '../../../components/RoleGate';
import ConfirmButton from '../kit/ConfirmButton';
import FormScreen from '../kit/FormScreen';
import { useCloseWithToast } from '../kit/useCloseWithToast';
import DecisionForm from './DecisionForm';
import EditComparison from './EditComparison';

function WithdrawButton({ edit }) {
  const { t } = useTranslation();
  const closeWithToast = useCloseWithToast();
  const [withdrawEdit] = useWithdrawEditMutation();

  async function confirmWithdrawal() {
    const { error } = await withdrawEdit(edit.id);
    if (!error) {
      closeWithToast(t('approvals.withdrawn'));
    }
  }

  return (
    <ConfirmButton
      label={t('approvals.withdraw')}
      title={t('approvals.withdrawTitle')}
      message={t('approvals.withdrawMessage')}
      confirmLabel={t('approvals.withdrawConfirm')}
      onConfirm={confirmWithdrawal}
    />
  );
}

export default function PendingEditScreen({ route }) {
  const { t } = useTranslation();
  const isAdmin = useHasRole('admin');
  return (
    <FormScreen
      title={t('approvals.detail')}
      query={usePendingEditQuery(route.params.id)}
    >
      {edit =>
        isAdmin && edit.status === 'pending' ? (
          <DecisionForm edit={edit} />
        ) : (
          <ScreenScroll>
            <EditComparison edit={edit} />
            {edit.status === 'pending' && <WithdrawButton edit={edit} />}
          </ScreenScroll>
        )
      }
    </FormScreen>
  );
}
