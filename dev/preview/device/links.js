import { APP_SCHEME } from '@civar/domain/links';
import { controls } from '../controls.js';

const recordOpened = async text =>
  controls.set({ opened: [text, ...controls.get().opened].slice(0, 5) });

// The URL hash simulates a deep link: #duty is civar://duty.
function consumeHashLink() {
  const path = window.location.hash.slice(1);
  history.replaceState(null, '', window.location.pathname);
  return path ? APP_SCHEME + path : null;
}

export const links = {
  open: recordOpened,
  openSettings: () => recordOpened('app-settings:'),
  share: ({ message }) => recordOpened(message),
  getInitialUrl: async () => consumeHashLink(),
  subscribe(listener) {
    const notifyListener = () => listener(consumeHashLink());
    window.addEventListener('hashchange', notifyListener);
    return () => window.removeEventListener('hashchange', notifyListener);
  },
};
