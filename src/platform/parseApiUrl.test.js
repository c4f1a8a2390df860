import {parseApiUrl} from './parseApiUrl';

describe('parseApiUrl', () => {
  it('removes a trailing slash', () => {
    expect(parseApiUrl('https://api.example.com/', {allowsHttp: false})).toBe(
      'https://api.example.com',
    );
  });

  it('accepts HTTP in a debug build', () => {
    expect(parseApiUrl('http://localhost:5050', {allowsHttp: true})).toBe(
      'http://localhost:5050',
    );
  });

  it('rejects HTTP in a release build', () => {
    expect(() =>
      parseApiUrl('http://localhost:5050', {allowsHttp: false}),
    ).toThrow('API_URL must start with https://');
  });

  it('rejects a missing setting', () => {
    expect(() => parseApiUrl(undefined, {allowsHttp: true})).toThrow(
      'received "undefined"',
    );
  });
});
