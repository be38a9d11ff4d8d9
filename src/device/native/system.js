import { Appearance, AppState } from 'react-native';

export const system = {
  getLanguage: () => new Intl.DateTimeFormat().resolvedOptions().locale,

  getScheme: () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'),

  overrideScheme: scheme => Appearance.setColorScheme(scheme ?? 'unspecified'),

  subscribe(listener) {
    const subscriptions = [
      Appearance.addChangeListener(() => listener()),
      // A change of language sends no event, but it is made outside the app.
      AppState.addEventListener('change', state => {
        if (state === 'active') {
          listener();
        }
      }),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
};
