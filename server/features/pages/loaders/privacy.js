import { PRIVACY_NOTICE } from '@civar/domain/privacy';

export function loadPrivacyView({ language }) {
  const notice = PRIVACY_NOTICE[language];
  return {
    template: 'privacy',
    path: 'privacy',
    title: notice.title,
    description: notice.sections[0].body,
    data: { notice },
  };
}
