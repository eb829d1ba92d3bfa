import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import { MINUTE_MS } from '../../constants/time';
import type {
  DocumentService,
  PickedDocument,
  TextDocument,
} from './documentService';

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

  async function shareDocument({
    name,
    mimeType,
    text,
  }: TextDocument): Promise<void> {
    clearTimeout(deleteTimer);
    try {
      const file = new File(getShareDirectory(), name);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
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
    shareDocument,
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
