import { parseReleaseSettings } from './releaseSettings';

const VARIABLES = {
  EXPO_PUBLIC_SERVER_URL: 'https://nightreel.example/',
  EXPO_PUBLIC_CONTACT_EMAIL: 'help@nightreel.example',
  EXPO_PUBLIC_PRIVACY_URL: 'https://nightreel.example/privacy',
  EXPO_PUBLIC_TERMS_URL: 'https://nightreel.example/terms',
};

test('removes the server URL’s trailing slash', () => {
  expect(parseReleaseSettings(VARIABLES).serverUrl).toBe(
    'https://nightreel.example',
  );
});

describe.each(Object.keys(VARIABLES))('%s', name => {
  test.each([undefined, '', 'https://', 'http://nightreel.example'])(
    'rejects %j',
    value => {
      expect(() =>
        parseReleaseSettings({ ...VARIABLES, [name]: value }),
      ).toThrow(`${name} must be`);
    },
  );
});
