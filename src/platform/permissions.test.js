import {request} from 'react-native-permissions';

import {permissions} from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

beforeEach(() => request.mockClear());

describe('permissions.request', () => {
  it.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['blocked', 'denied'],
    ['unavailable', 'unavailable'],
  ])('reports the camera status %s as %s', async (status, expected) => {
    request.mockResolvedValue(status);

    expect(await permissions.request('camera')).toBe(expected);
  });

  it('grants the photo picker without a system prompt', async () => {
    expect(await permissions.request('photos')).toBe('granted');
    expect(request).not.toHaveBeenCalled();
  });
});
