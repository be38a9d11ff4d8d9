import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import { useNow } from '../../../hooks/useNow';
import NotificationRow from '../../../components/notifications/NotificationRow';

/** Shows the form's values as the row that members will see. */
export default function BroadcastPreview({ form }) {
  const { t } = useTranslation();
  const { topic, title, body } = useWatch({ control: form.control });
  const notification = {
    topic,
    title: title.trim() || t('broadcast.titleField'),
    body: body.trim() || t('broadcast.bodyField'),
    sent_at: useNow(),
  };
  return (
    <Card outlined>
      <NotificationRow notification={notification} isUnread />
    </Card>
  );
}
