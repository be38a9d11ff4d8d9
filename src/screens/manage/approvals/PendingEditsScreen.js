import { useTranslation } from 'react-i18next';
import { EDIT_STATUSES } from '@civar/domain/schemas/place';
import { usePendingEditsInfiniteQuery } from '../../../api/manage/pendingEdits';
import { useHasRole } from '../../../components/RoleGate';
import ListScreen from '../kit/ListScreen';
import EditRow from './EditRow';

export default function PendingEditsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t(useHasRole('admin') ? 'approvals.title' : 'approvals.mine')}
      useListQuery={usePendingEditsInfiniteQuery}
      statuses={EDIT_STATUSES}
      empty={{ title: t('approvals.empty'), hint: t('approvals.emptyHint') }}
      renderRow={edit => (
        <EditRow
          edit={edit}
          onPress={() => navigation.navigate('PendingEdit', { id: edit.id })}
        />
      )}
    />
  );
}
