import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import { MINUTE_MS } from '../../constants/time';
import type { DocumentService, PickedDocument } from './documentService';

/** Android reports a share when an app is chosen, before that app reads the file. */
const ANDROID_DELETE_DELAY_MS = 10 * MINUTE_MS;

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

async function readDocument(maxByteCount: number): Promise<PickedDocument> {
  // No type filter: providers label a CSV file as text, as Excel or as binary data.
  const [{ uri, name, size }] = await pick({ mode: 'import' });
  const file = new File(uri);
  try {
    const isTooLarge = (size ?? file.size) > maxByteCount;
    return { name: name ?? '', bytes: isTooLarge ? null : await file.bytes() };
  } finally {
    // iOS hands over a copy, and Android a reference to the original.
    if (Platform.OS === 'ios') {
      file.delete();
    }
  }
}

export function createPhoneDocumentService(): DocumentService {
  let deleteTimer: ReturnType<typeof setTimeout> | undefined;

  function deleteSharedFiles(): void {
    clearTimeout(deleteTimer);
    const directory = getShareDirectory();
    if (directory.exists) {
      directory.delete();
    }
  }

  async function shareFile(
    name: string,
    mimeType: string,
    writeContent: (file: File) => void,
  ): Promise<void> {
    clearTimeout(deleteTimer);
    try {
      const file = new File(getShareDirectory(), name);
      file.create({ intermediates: true, overwrite: true });
      writeContent(file);
      await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
    } finally {
      if (Platform.OS === 'android') {
        deleteTimer = setTimeout(deleteSharedFiles, ANDROID_DELETE_DELAY_MS);
      } else {
        deleteSharedFiles();
      }
    }
  }

  // The previous process may have ended before its timer fired.
  deleteSharedFiles();

  return {
    deleteSharedFiles,
    shareDocument: ({ name, mimeType, text }) =>
      shareFile(name, mimeType, file => file.write(text)),
    async shareText(message) {
      await Share.open({ message, failOnCancel: false });
    },
    async shareViewImage(view, fileName) {
      // A `tmpfile` result would lie outside the directory that `deleteSharedFiles` clears.
      const base64 = await captureRef(view, {
        format: 'png',
        result: 'base64',
      });
      await shareFile(fileName, 'image/png', file =>
        file.write(base64, { encoding: 'base64' }),
      );
    },
    async pickDocument(maxByteCount) {
      try {
        return await readDocument(maxByteCount);
      } catch (error) {
        if (
          isErrorWithCode(error) &&
          error.code === errorCodes.OPERATION_CANCELED
        ) {
          return null;
        }
        throw error;
      }
    },
  };
}
