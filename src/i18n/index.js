import { createI18n } from '@civar/domain/i18n/instance';
import en from './en';
import tr from './tr';

export const resolveLanguage = tag => (/^tr\b/i.test(tag) ? 'tr' : 'en');

export default createI18n({ en, tr });
