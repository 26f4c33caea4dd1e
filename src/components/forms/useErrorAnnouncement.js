import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader speak `message` when it appears or changes. iOS has no live regions. */
export const useErrorAnnouncement = message => {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    }
  }, [message]);
};
