import Negotiator from 'negotiator';
import { createI18n } from '@civar/domain/i18n/instance';
import { DEFAULT_LANGUAGE, LANGUAGES } from '@civar/domain/schemas/account';
import { en, tr } from './strings.js';

const i18n = createI18n({ en: [{ pages: en }], tr: [{ pages: tr }] });

/** Selects 'tr' or 'en' by the Accept-Language header of `request`. */
export const negotiateLanguage = request =>
  new Negotiator(request).language(LANGUAGES) ?? DEFAULT_LANGUAGE;

export const getTranslator = language => i18n.getFixedT(language);
