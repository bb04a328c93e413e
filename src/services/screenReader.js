import { AccessibilityInfo } from 'react-native';

export const createScreenReader = () => ({
  /** Moves the focus of VoiceOver or TalkBack to a mounted view. */
  moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
});
