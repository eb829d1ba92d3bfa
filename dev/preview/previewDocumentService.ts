import { captureRef } from 'react-native-view-shot';

import type { DocumentService } from '../../src/services/documents/documentService';

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A file input stands in for the picker, and a download for the share sheet. */
export const previewDocumentService: DocumentService = {
  async pickDocument(maxByteCount) {
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    const isTooLarge = file.size > maxByteCount;
    return {
      name: file.name,
      bytes: isTooLarge ? null : new Uint8Array(await file.arrayBuffer()),
    };
  },
  async shareDocument({ name, mimeType, text }) {
    downloadFile(new File([text], name, { type: mimeType }));
  },
  async shareText(text) {
    downloadFile(new File([text], 'message.txt', { type: 'text/plain' }));
  },
  async shareViewImage(view, fileName) {
    const base64 = await captureRef(view, { format: 'png', result: 'base64' });
    const bytes = Uint8Array.from(atob(base64), byte => byte.charCodeAt(0));
    downloadFile(new File([bytes], fileName, { type: 'image/png' }));
  },
  // A download leaves nothing in the app's storage.
  deleteSharedFiles() {},
};
