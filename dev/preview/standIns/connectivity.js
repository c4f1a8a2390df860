import {OFFLINE_KEY} from '../settingKeys';

const EVENT_TYPES = ['online', 'offline'];

export const connectivity = {
  subscribe: listener => {
    const notifyListener = () =>
      listener(
        navigator.onLine && localStorage.getItem(OFFLINE_KEY) !== 'true',
      );

    EVENT_TYPES.forEach(type => window.addEventListener(type, notifyListener));
    notifyListener();
    return () =>
      EVENT_TYPES.forEach(type =>
        window.removeEventListener(type, notifyListener),
      );
  },
};
