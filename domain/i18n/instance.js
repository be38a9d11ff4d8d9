import { createInstance } from 'i18next';
import { appendClockSuffix } from './clockSuffix.js';
import en from './en.js';
import tr from './tr.js';

/**
 * Creates an i18next instance with the strings that the app and the web pages
 * share, plus `bundlesByLanguage`: `{en: [bundle], tr: [bundle]}`.
 */
export function createI18n(bundlesByLanguage) {
  const i18n = createInstance();
  i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: {},
    initAsync: false,
    // React Native does not interpret markup, and page templates escape it.
    interpolation: { escapeValue: false },
  });

  // Bundles are deep-merged, so several can add keys under the same prefix.
  for (const [language, sharedBundle] of Object.entries({ en, tr })) {
    [sharedBundle, ...(bundlesByLanguage[language] ?? [])].forEach(bundle =>
      i18n.addResourceBundle(language, 'translation', bundle, true),
    );
  }

  // Turkish case suffixes: {{time, to}} renders as 18:30’a.
  ['to', 'at', 'from'].forEach(relation =>
    i18n.services.formatter.add(relation, time =>
      appendClockSuffix(time, relation),
    ),
  );
  return i18n;
}
