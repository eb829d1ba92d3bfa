import { parseServerUrl } from './serverUrl';

test('removes a trailing slash', () => {
  expect(parseServerUrl('https://nightreel.example/')).toBe(
    'https://nightreel.example',
  );
});

test.each([undefined, '', 'http://nightreel.example'])('rejects %j', value => {
  expect(() => parseServerUrl(value)).toThrow('must start with https://');
});
