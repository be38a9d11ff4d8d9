import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { buildPhoneLink, buildSharePath } from '@civar/domain/links';
import { formatPhone } from '@civar/domain/phone';
import { selectPublicUrl } from '../api/home';
import { useDevice } from '../device/DeviceContext';
import { showToast } from '../utils/toast';

/** Returns functions that open the dialer, external links and the share sheet. */
export function useLinks() {
  const { t } = useTranslation();
  const { links } = useDevice();
  const publicUrl = useSelector(selectPublicUrl);
  const showOpenError = detail =>
    showToast('bad', t('common.cannotOpen'), detail);

  /** Opens the first supported URL. If all fail, shows `detail` in a toast. */
  const openFirst = ([url, ...fallbackUrls], detail) =>
    url
      ? links.open(url).catch(() => openFirst(fallbackUrls, detail))
      : showOpenError(detail);

  /** Shares `lines` (the first is the title) and the record's public URL. */
  const share = (lines, type, id) =>
    links
      .share({
        title: lines[0],
        message: [...lines, `${publicUrl}/${buildSharePath(type, id)}`]
          .filter(Boolean)
          .join('\n'),
      })
      .catch(() => showOpenError());

  return {
    openFirst,
    share,
    open: url => openFirst([url], url),
    call: phone => openFirst([buildPhoneLink(phone)], formatPhone(phone)),
    sharePlace: ({ id, name, landmark, address, phone }, ...notes) =>
      share(
        [name, ...notes, landmark || address, phone && formatPhone(phone)],
        'place',
        id,
      ),
  };
}
