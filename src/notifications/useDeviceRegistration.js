import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { OPTIONAL_TOPICS } from '@civar/domain/schemas/notification';
import { selectFocused, selectOnline } from '../api/api';
import { useSaveDeviceMutation } from '../api/notifications';
import { useDevice } from '../device/DeviceContext';
import { selectTopicsEnabled } from '../redux/slices/notifications';

const RETRY_DELAY_MS = 10_000;

/**
 * Posts the device token, topics and language on every change, foreground and
 * reconnect, whether or not notifications are permitted.
 */
export function useDeviceRegistration() {
  const { push } = useDevice();
  const { language } = useTranslation().i18n;
  const topicsEnabled = useSelector(selectTopicsEnabled);
  const isActive = useSelector(
    state => selectOnline(state) && selectFocused(state),
  );
  const [saveDevice] = useSaveDeviceMutation();
  const lastAttempt = useRef(Promise.resolve());

  useEffect(() => () => push.unregister(), [push]);

  useEffect(() => {
    let isCurrent = true;
    let retryTimer;

    async function registerDevice() {
      const token = await push.register();
      const topics = OPTIONAL_TOPICS.filter(topic => topicsEnabled[topic]);
      await saveDevice({ token, topics, language }).unwrap();
    }

    function scheduleRetry() {
      if (isCurrent) {
        retryTimer = setTimeout(enqueueAttempt, RETRY_DELAY_MS);
      }
    }

    // Attempts run in order, so that the server keeps the latest toggles.
    function enqueueAttempt() {
      lastAttempt.current = lastAttempt.current
        .then(() => isCurrent && registerDevice())
        .catch(scheduleRetry);
    }

    if (isActive) {
      enqueueAttempt();
    }
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [push, saveDevice, topicsEnabled, language, isActive]);
}
