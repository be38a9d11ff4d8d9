import { useProfile } from '../hooks/useProfile';
import { useDeviceRegistration } from './useDeviceRegistration';
import { usePushMessages } from './usePushMessages';
import { useReminderSchedule } from './useReminderSchedule';

function MemberSync() {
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
