import { useTranslation } from 'react-i18next';
import { useNotificationsInfiniteQuery } from '../api/notifications';
import { useProfile } from '../hooks/useProfile';
import { useDeviceRegistration } from './useDeviceRegistration';
import { usePushMessages } from './usePushMessages';
import { useReminderSchedule } from './useReminderSchedule';

function MemberSync() {
  // This subscription keeps history current for offline reading.
  useNotificationsInfiniteQuery(useTranslation().i18n.language);
  usePushMessages();
  useDeviceRegistration();
  useReminderSchedule();
  return null;
}

/** Runs push and reminders while a member is signed in. Renders nothing. */
export default function NotificationSync() {
  const profile = useProfile();
  return profile && <MemberSync key={profile.id} />;
}
