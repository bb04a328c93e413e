import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 360;

/** True on the smallest phones, where a board has less room beside its controls. */
export const useIsNarrowWindow = () => useWindowDimensions().width < NARROW_WINDOW_WIDTH;
