import i18n from '../i18n';
import { showToast } from '../utils/toast';

/** Translates a field error code such as 'too_long:80'. */
export function describeFieldError(error) {
  const [code, limit] = error.split(':');
  return i18n.t([`fieldErrors.${code}`, 'fieldErrors.invalid'], { limit });
}

export function showMutationError({ status, fields }) {
  const { t } = i18n;
  if (status === 'offline') {
    showToast('bad', t('writes.offline'), t('writes.offlineHint'));
    return;
  }
  const [fieldError] = Object.values(fields ?? {});
  showToast(
    'bad',
    t('writes.failed'),
    fieldError
      ? describeFieldError(fieldError)
      : t('writes.hint', { context: String(status) }),
  );
}
