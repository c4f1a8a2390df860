import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has a screen reader speak `message` when it appears or changes. `aria-live` has no effect on iOS. */
export const useAnnouncement = message => {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
};
