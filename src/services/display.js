import { Dimensions, PixelRatio } from 'react-native';

export const createDisplay = () => ({
  getFontScale: () => PixelRatio.getFontScale(),
  subscribe(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
});
