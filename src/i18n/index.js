import { createInstance } from 'i18next';
import { withClockSuffix } from '@civar/domain/clockSuffix';
import en from './en';
import tr from './tr';

export const resolveLanguage = tag => (/^tr\b/i.test(tag) ? 'tr' : 'en');

const i18n = createInstance();

i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  // React Native does not interpret markup, so values need no escaping.
  interpolation: { escapeValue: false },
});

// Feature bundles are deep-merged, so each can add `fieldErrors` keys.
Object.entries({ en, tr }).forEach(([language, bundles]) =>
  bundles.forEach(strings =>
    i18n.addResourceBundle(language, 'translation', strings, true),
  ),
);

// Turkish case suffixes: {{time, to}} renders as 18:30’a.
['to', 'at', 'from'].forEach(relation =>
  i18n.services.formatter.add(relation, time =>
    withClockSuffix(time, relation),
  ),
);

export default i18n;
