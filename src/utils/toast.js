import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBILITY_MS = {success: 4000, error: 6000};

let latestToast = null;

/** Shows the latest toast in the mounted host for the rest of its time. */
export const resumeToast = () => {
  if (latestToast && latestToast.deadlineMs > Date.now()) {
    const {type, message, deadlineMs} = latestToast;
    Toast.show({type, text1: message, visibilityTime: deadlineMs - Date.now()});
  }
};

export const clearToast = () => {
  latestToast = null;
};

const startToast = (type, message) => {
  latestToast = {type, message, deadlineMs: Date.now() + VISIBILITY_MS[type]};
  resumeToast();
  AccessibilityInfo.announceForAccessibility(message);
};

export const showToast = message => startToast('success', message);

export const showErrorToast = message => startToast('error', message);
