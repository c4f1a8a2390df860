import {useState} from 'react';
import {AccessibilityInfo} from 'react-native';

import {usePlatform} from '~/hooks/usePlatform';

const CONFIRMATION_MS = 1200;

/** Returns [confirmation, showConfirmation]. `showConfirmation({label, icon, tone})` also vibrates and announces. */
export const useConfirmation = () => {
  const {haptics} = usePlatform();
  const [confirmation, setConfirmation] = useState(null);
  const showConfirmation = badge => {
    haptics.confirm();
    AccessibilityInfo.announceForAccessibility(badge.label);
    setConfirmation({badge, deadlineMs: Date.now() + CONFIRMATION_MS});
  };
  return [confirmation, showConfirmation];
};
