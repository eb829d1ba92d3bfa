import { errorCodes, pick } from '@react-native-documents/picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import { createPhoneDocumentService } from './phoneDocumentService';

// expo-file-system publishes an in-memory mock of its native module.
jest.mock('expo-modules-core', () => {
  Object.assign(globalThis, { expo: { SharedObject: class {} } });
  return {
    requireNativeModule: () =>
      require('../../../node_modules/expo-file-system/mocks/FileSystem'),
  };
});
jest.mock('@react-native-documents/picker', () => {
  require('react-native').NativeModules.RNDocumentPicker = {};
  return {
    ...jest.requireActual('@react-native-documents/picker'),
    pick: jest.fn(),
  };
});
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const BACKUP = { name: 'a.json', mimeType: 'application/json', text: '"é"' };

function arrangePickedFile(content: string): File {
  const file = new File(Paths.document, 'watched.csv');
  file.create({ overwrite: true });
  file.write(content);
  const response = { uri: file.uri, name: file.name, size: null };
  jest.mocked(pick).mockResolvedValue([response] as never);
  return file;
}

function listCache() {
  return new Directory(Paths.cache).list();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('picking', () => {
  test('returns the name and the bytes', async () => {
    arrangePickedFile('abc');

    const picked = await createPhoneDocumentService().pickDocument(3);

    expect(picked?.name).toBe('watched.csv');
    expect([...picked!.bytes!]).toEqual([97, 98, 99]);
  });

  test('does not read a file over the limit', async () => {
    arrangePickedFile('abc');

    const picked = await createPhoneDocumentService().pickDocument(2);

    expect(picked?.bytes).toBeNull();
  });

  test.each([2, 3])(
    'deletes the copy on iOS, with a limit of %d',
    async limit => {
      const file = arrangePickedFile('abc');

      await createPhoneDocumentService().pickDocument(limit);

      expect(file.exists).toBe(false);
    },
  );

  test('keeps the original on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const file = arrangePickedFile('abc');

    await createPhoneDocumentService().pickDocument(3);

    expect(file.exists).toBe(true);
  });

  test('resolves to null when the picker is dismissed', async () => {
    jest
      .mocked(pick)
      .mockRejectedValue({ code: errorCodes.OPERATION_CANCELED });

    expect(await createPhoneDocumentService().pickDocument(3)).toBeNull();
  });
});

describe('sharing', () => {
  test('hands the written file to the share sheet', async () => {
    const sharedTexts: string[] = [];
    jest.mocked(Share.open).mockImplementationOnce(async ({ url }) => {
      sharedTexts.push(await new File(url!).text());
      return { success: true, message: '' };
    });

    await createPhoneDocumentService().shareDocument(BACKUP);

    expect(sharedTexts).toEqual([BACKUP.text]);
    expect(listCache()).toEqual([]);
  });

  test('hands a message to the share sheet', async () => {
    await createPhoneDocumentService().shareText('Alien (1979)');

    expect(Share.open).toHaveBeenLastCalledWith({
      message: 'Alien (1979)',
      failOnCancel: false,
    });
  });

  test('hands the decoded image of a view to the share sheet', async () => {
    const sharedFiles: unknown[] = [];
    jest.mocked(captureRef).mockResolvedValue(btoa('PNG'));
    jest.mocked(Share.open).mockImplementationOnce(async ({ url, type }) => {
      sharedFiles.push([type, await new File(url!).text()]);
      return { success: true, message: '' };
    });

    await createPhoneDocumentService().shareViewImage({} as never, 'year.png');

    expect(sharedFiles).toEqual([['image/png', 'PNG']]);
    expect(listCache()).toEqual([]);
  });

  test('leaves no file when the share sheet fails', async () => {
    jest.mocked(Share.open).mockRejectedValueOnce(new Error('No activity'));

    const sharing = createPhoneDocumentService().shareDocument(BACKUP);

    await expect(sharing).rejects.toThrow('No activity');
    expect(listCache()).toEqual([]);
  });

  test('gives the receiving app time to read on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await createPhoneDocumentService().shareDocument(BACKUP);

    expect(listCache()).toHaveLength(1);
    jest.runOnlyPendingTimers();
    expect(listCache()).toEqual([]);
  });

  test('deletes at launch what the last process left', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await createPhoneDocumentService().shareDocument(BACKUP);

    createPhoneDocumentService();

    expect(listCache()).toEqual([]);
  });
});
