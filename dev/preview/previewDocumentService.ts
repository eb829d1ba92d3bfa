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
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new File([text], name, { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  // A download leaves nothing in the app's storage.
  deleteSharedFiles() {},
};
