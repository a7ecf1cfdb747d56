import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export function announceText(text) {
  // VoiceOver drops an announcement that is not queued behind the label of the pressed control.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(text);
  }
}

/**
 * Has the screen reader speak `text` on mount and on each change, unless it is falsy. On a phone
 * the `alert` and `status` roles are silent, and `aria-live` works only on an Android view that is
 * not flattened.
 */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) announceText(text);
  }, [text]);
}
