import { Linking, Share } from 'react-native';

export const links = {
  open: url => Linking.openURL(url),

  openSettings: () => Linking.openSettings(),

  // iOS ignores `title`, and takes a mail's subject from the options.
  share: ({ title, message }) =>
    Share.share({ title, message }, { subject: title }),

  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
