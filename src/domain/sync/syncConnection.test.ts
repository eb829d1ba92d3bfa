import * as v from 'valibot';

import { WEBDAV_TEST_LOGIN } from '../../../dev/fakes/webDavTestLogin';
import { webDavLoginSchema } from './syncConnection';

function parseLogin(fields) {
  return v.safeParse(webDavLoginSchema, { ...WEBDAV_TEST_LOGIN, ...fields });
}

describe('webDavLoginSchema', () => {
  test.each([
    ['cloud.example.com/dav', 'https://cloud.example.com/dav'],
    [' HTTPS://Cloud.Example.com/dav/ ', 'https://cloud.example.com/dav'],
    ['nas.example.com:5006', 'https://nas.example.com:5006'],
    ['https://example.com/My Files', 'https://example.com/My%20Files'],
    ['http://localhost:8080/', 'http://localhost:8080'],
    ['http://127.0.0.1:8080', 'http://127.0.0.1:8080'],
  ])('reads the address "%s" as %s', (url, expectedUrl) => {
    expect(parseLogin({ url }).output.url).toBe(expectedUrl);
  });

  test.each([
    ['', 'Enter your server’s WebDAV address'],
    ['my cloud', 'doesn’t look like a web address'],
    ['http://cloud.example.com', 'Use an https:// address'],
    ['http://localhost.example.com', 'Use an https:// address'],
    ['ftp://cloud.example.com', 'Use an https:// address'],
    ['https://maya:secret@cloud.example.com', 'Enter the address alone'],
    ['https://cloud.example.com/?dir=/', 'Enter the address alone'],
    [`https://example.com/${'a'.repeat(2000)}`, 'too long'],
  ])('rejects invalid address %#', (url, expectedMessage) => {
    expect(parseLogin({ url }).issues[0].message).toContain(expectedMessage);
  });

  test('keeps the spaces around a password', () => {
    expect(parseLogin({ password: ' secret ' }).output.password).toBe(
      ' secret ',
    );
  });
});
