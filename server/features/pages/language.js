import Negotiator from 'negotiator';
import { createI18n } from '@civar/domain/i18n/instance';
import { en, tr } from './strings.js';

const DEFAULT_LANGUAGE = 'tr';

const i18n = createI18n({ en: [{ pages: en }], tr: [{ pages: tr }] });

/** Selects 'tr' or 'en' by the Accept-Language header of `request`. */
export const negotiateLanguage = request =>
  new Negotiator(request).language([DEFAULT_LANGUAGE, 'en']) ??
  DEFAULT_LANGUAGE;

export const getTranslator = language => i18n.getFixedT(language);
