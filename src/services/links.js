import { Linking } from 'react-native';

export const createLinks = () => ({
  /** Calls listener(url) for the link that launched the app, and for each later one. */
  subscribe(listener) {
    Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
});
