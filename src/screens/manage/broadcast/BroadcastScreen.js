import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  BROADCAST_LIMITS,
  TOPICS,
  broadcastSchema,
} from '@civar/domain/schemas/notification';
import { useSendBroadcastMutation } from '../../../api/manage/broadcasts';
import FormField from '../../../components/form/FormField';
import ConfirmSheet from '../../../components/modals/ConfirmSheet';
import { TOPIC_ICONS } from '../../../components/notifications/icons';
import FormBody from '../kit/FormBody';
import FormScreen from '../kit/FormScreen';
import FormSection from '../kit/FormSection';
import SelectField from '../kit/fields/SelectField';
import { useCloseWithToast } from '../kit/useCloseWithToast';
import { useDraftForm } from '../kit/useDraftForm';
import BroadcastPreview from './BroadcastPreview';
import RecentBroadcasts from './RecentBroadcasts';
import TargetFields from './TargetFields';

const DEFAULTS = {
  topic: 'system',
  title: '',
  body: '',
  target_type: null,
  target_id: null,
};

function MessageSection({ form, audience }) {
  const { t } = useTranslation();
  return (
    <FormSection>
      <SelectField
        form={form}
        name="topic"
        label={t('broadcast.topic')}
        hint={audience}
        options={TOPICS.map(topic => ({
          value: topic,
          label: t(`notifications.topics.${topic}`),
          hint: t(`broadcast.audience.${topic}`),
          icon: TOPIC_ICONS[topic].icon,
        }))}
      />
      <FormField
        form={form}
        name="title"
        label={t('broadcast.titleField')}
        limit={BROADCAST_LIMITS.title}
      />
      <FormField
        form={form}
        name="body"
        label={t('broadcast.bodyField')}
        limit={BROADCAST_LIMITS.body}
        multiline
      />
      <TargetFields form={form} />
    </FormSection>
  );
}

function BroadcastForm() {
  const { t } = useTranslation();
  const closeWithToast = useCloseWithToast();
  const [sendBroadcast, { isLoading }] = useSendBroadcastMutation();
  const [isConfirming, setConfirming] = useState(false);
  const form = useDraftForm({
    name: 'broadcast',
    schema: broadcastSchema,
    defaults: DEFAULTS,
  });
  const topic = useWatch({ control: form.control, name: 'topic' });
  const audience = t(`broadcast.audience.${topic}`);

  const openConfirmation = form.handleSubmit(() => {
    Keyboard.dismiss();
    setConfirming(true);
  });
  const submitForm = form.submit(sendBroadcast, () =>
    closeWithToast(t('broadcast.sent')),
  );

  async function confirmSend() {
    await submitForm();
    setConfirming(false);
  }

  return (
    <>
      <FormBody
        form={form}
        actions={[{ label: t('broadcast.review'), onPress: openConfirmation }]}
      >
        <MessageSection form={form} audience={audience} />
        <FormSection title={t('broadcast.preview')}>
          <BroadcastPreview form={form} />
        </FormSection>
        <RecentBroadcasts />
      </FormBody>
      <ConfirmSheet
        visible={isConfirming}
        kind="primary"
        title={t('broadcast.confirmTitle')}
        message={`${audience} ${t('broadcast.confirmMessage')}`}
        confirmLabel={t('broadcast.send')}
        busy={isLoading}
        onConfirm={confirmSend}
        onClose={() => setConfirming(false)}
      >
        <BroadcastPreview form={form} />
      </ConfirmSheet>
    </>
  );
}

export default function BroadcastScreen() {
  const { t } = useTranslation();
  return (
    <FormScreen title={t('broadcast.title')}>
      {() => <BroadcastForm />}
    </FormScreen>
  );
}
