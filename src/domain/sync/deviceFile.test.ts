import { buildWatchedChange } from '../../../test/libraryChanges';
import {
  isDeviceFileName,
  MAX_FILE_LENGTH,
  parseDeviceFile,
  serializeDeviceFile,
} from './deviceFile';

const VERSION = { updatedAt: 5, deviceId: 'a' };
const VIEWING = buildWatchedChange(
  { id: 'alien' },
  { watchedOn: '2026-07-20', note: '"🍿"\n' },
);
const FILE = {
  appliedMarkerIds: ['marker'],
  profile: {
    firstName: 'Zoë',
    region: 'GB',
    platformIds: ['netflix'],
    bundleRoute: false,
    createdAt: 1,
    ...VERSION,
  },
  records: [
    { ...VIEWING, ...VERSION },
    { type: 'watchlist', id: 'alien', value: null, ...VERSION },
  ],
};
const CONTENT = serializeDeviceFile(FILE);

describe('the device file', () => {
  test('reads back what was written', () => {
    expect(parseDeviceFile(CONTENT)).toEqual({ status: 'valid', file: FILE });
  });

  test('has the same text for records in another order', () => {
    const records = [...FILE.records].reverse();

    expect(serializeDeviceFile({ ...FILE, records })).toBe(CONTENT);
  });

  test('is damaged when cut at any point', () => {
    const statuses = [...CONTENT].map(
      (_, length) => parseDeviceFile(CONTENT.slice(0, length)).status,
    );

    expect(new Set(statuses)).toEqual(new Set(['damaged']));
  });

  test.each([
    ['is a web page', '<html></html>'],
    ['is null', 'null'],
    ['has no version', '{"records":[]}'],
    ['has an impossible date', CONTENT.replace('2026-07-20', '2026-02-31')],
    ['has an unknown type', CONTENT.replace('watchlist', 'wishlist')],
    ['is over the size limit', CONTENT.padEnd(MAX_FILE_LENGTH + 1)],
  ])('is damaged when it %s', (_, content) => {
    expect(parseDeviceFile(content).status).toBe('damaged');
  });

  test('is of a newer format whatever else it holds', () => {
    expect(parseDeviceFile('{"formatVersion":3,"records":7}').status).toBe(
      'newer-format',
    );
  });

  test.each([
    'device-a.json.upload',
    'device-a (conflicted copy).json',
    'a.json',
  ])('is not read from "%s"', name => {
    expect(isDeviceFileName(name)).toBe(false);
  });
});
