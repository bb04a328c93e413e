import { Appearance, Dimensions, PixelRatio } from 'react-native';

export const createDisplay = () => ({
  getColorScheme: () => Appearance.getColorScheme(),
  getFontScale: () => PixelRatio.getFontScale(),
  subscribe(listener) {
    const subscriptions = [
      Appearance.addChangeListener(listener),
      Dimensions.addEventListener('change', listener),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
});
