import { controls } from '../controls.js';

const prefersDark = matchMedia('(prefers-color-scheme: dark)');

/** Calls `listener` when the controls change or one of `events` fires. */
function subscribeToChanges(listener, events) {
  const controller = new AbortController();
  events.forEach(([target, name]) =>
    target.addEventListener(name, listener, { signal: controller.signal }),
  );
  controller.signal.onabort = controls.subscribe(listener);
  return () => controller.abort();
}

export const connectivity = {
  subscribe(listener) {
    const notifyListener = () =>
      listener(navigator.onLine && !controls.get().offline);
    notifyListener();
    return subscribeToChanges(notifyListener, [
      [window, 'online'],
      [window, 'offline'],
    ]);
  },
};

export const system = {
  getLanguage: () => controls.get().language || navigator.language,
  getScheme: () =>
    controls.get().scheme || (prefersDark.matches ? 'dark' : 'light'),
  // The preview has no system bars or dialogs.
  overrideScheme() {},
  subscribe: listener =>
    subscribeToChanges(listener, [
      [window, 'languagechange'],
      [prefersDark, 'change'],
    ]),
};
