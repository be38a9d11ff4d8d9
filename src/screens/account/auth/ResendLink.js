import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TextLink from '../../../components/TextLink';
import ThemedText from '../../../components/ThemedText';
import { showToast } from '../../../utils/toast';
import { useChallenge } from './useChallenge';

const COOLDOWN_SECONDS = 30;

/** Returns the remaining cooldown, which restarts when `challengeId` changes. */
function useCooldownSeconds(challengeId) {
  const [seconds, setSeconds] = useState(COOLDOWN_SECONDS);
  useEffect(() => {
    // Timers pause while the user is in the mail app, so a deadline is used.
    const deadline = Date.now() + COOLDOWN_SECONDS * 1000;
    const updateSeconds = () =>
      setSeconds(Math.max(0, Math.round((deadline - Date.now()) / 1000)));
    updateSeconds();
    const timer = setInterval(updateSeconds, 1000);
    return () => clearInterval(timer);
  }, [challengeId]);
  return seconds;
}

/** Requests a new code and updates the `challenge_id` and `code` of `form`. */
export default function ResendLink({ form }) {
  const { t } = useTranslation();
  const { challenge, requestChallenge } = useChallenge();
  const seconds = useCooldownSeconds(challenge.id);
  const [isSending, setSending] = useState(false);

  async function resendCode() {
    setSending(true);
    const { data } = await requestChallenge(
      challenge.endpointName,
      challenge.fields,
    );
    setSending(false);
    if (data) {
      form.setValue('challenge_id', data.challenge_id);
      form.resetField('code');
      showToast('ok', t('auth.code.resent'));
    }
  }

  return (
    <View>
      <TextLink
        label={
          seconds > 0
            ? t('auth.code.resendIn', { seconds })
            : t('auth.code.resend')
        }
        disabled={seconds > 0 || isSending}
        onPress={resendCode}
      />
      <ThemedText variant="meta" color="muted" center>
        {t('auth.code.spamHint')}
      </ThemedText>
    </View>
  );
}
