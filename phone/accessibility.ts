import { AccessibilityInfo, type HostInstance } from 'react-native';
import type { Accessibility } from '../src/services/device/system';

export const accessibility: Accessibility = {
  announceMessage(message) {
    // Without `queue`, the message would cut off what VoiceOver is saying.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  },
  moveFocus(target) {
    // React Native does not yet let JavaScript move a hardware keyboard's focus to a view.
    AccessibilityInfo.sendAccessibilityEvent(target as HostInstance, 'focus');
  },
};
