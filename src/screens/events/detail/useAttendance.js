import { useRef, useState } from 'react';
import { applyAttendanceChanges } from '@civar/domain/events';
import { useSetAttendanceMutation } from '../../../api/attendance';
import { useMyEvents, useSavedAttendance } from '../../../hooks/useMyEvents';
import { useRequireSignIn } from '../../../hooks/useRequireSignIn';

/**
 * Returns `[{state, following, going_count}, changeAttendance]`. Unconfirmed
 * changes are applied over the cached values, so discarding a failed change
 * rolls it back. Requests are sent one at a time to preserve their order.
 */
export function useAttendance(event) {
  useMyEvents();
  const saved = useSavedAttendance(event?.id);
  const requireSignIn = useRequireSignIn();
  const [setAttendance] = useSetAttendanceMutation();
  const [pendingChanges, setPendingChanges] = useState([]);
  const requestQueue = useRef(Promise.resolve());

  function enqueueChanges(changes) {
    setPendingChanges(pending => [...pending, changes]);
    requestQueue.current = requestQueue.current.then(async () => {
      await setAttendance({ event, changes });
      setPendingChanges(pending => pending.slice(1));
    });
  }

  const attendance = pendingChanges.reduce(applyAttendanceChanges, {
    ...saved,
    going_count: event?.going_count,
  });
  return [attendance, changes => requireSignIn(() => enqueueChanges(changes))];
}
