import Toast from 'react-native-toast-message';

const ERROR_VISIBILITY_MS = 6000;

export const showToast = message =>
  Toast.show({type: 'success', text1: message});

export const showErrorToast = message =>
  Toast.show({
    type: 'error',
    text1: message,
    visibilityTime: ERROR_VISIBILITY_MS,
  });
