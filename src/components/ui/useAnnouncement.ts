import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has a phone's screen reader say the message whenever it changes. A browser goes by the `status` and `alert` roles. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message) return;
    // Unless it is queued, VoiceOver cuts off the message before it.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    else AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
