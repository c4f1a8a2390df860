import {getPermissionKey} from '../settingKeys';

export const permissions = {
  request: async source =>
    localStorage.getItem(getPermissionKey(source)) ?? 'granted',
  // Simulates a user who allows both sources in the system settings.
  openSettings: async () =>
    ['camera', 'photos'].forEach(source =>
      localStorage.removeItem(getPermissionKey(source)),
    ),
};
