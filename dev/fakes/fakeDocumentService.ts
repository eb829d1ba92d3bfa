import type {
  DocumentService,
  TextDocument,
} from '../../src/services/documents/documentService';

interface FakeDocumentService extends DocumentService {
  sharedDocuments: TextDocument[];
  sharedTexts: string[];
  sharedImageNames: string[];
  /** Sets the file that the picker returns. Without one, it is dismissed. */
  setPickedFile(name: string, content: string | Uint8Array): void;
}

export function createFakeDocumentService(): FakeDocumentService {
  const sharedDocuments: TextDocument[] = [];
  const sharedTexts: string[] = [];
  const sharedImageNames: string[] = [];
  let pickedFile: { name: string; bytes: Uint8Array } | null = null;

  return {
    sharedDocuments,
    sharedTexts,
    sharedImageNames,
    setPickedFile(name, content) {
      const bytes =
        typeof content === 'string'
          ? new TextEncoder().encode(content)
          : content;
      pickedFile = { name, bytes };
    },
    async pickDocument(maxByteCount) {
      return pickedFile && pickedFile.bytes.length > maxByteCount
        ? { ...pickedFile, bytes: null }
        : pickedFile;
    },
    async shareDocument(textDocument) {
      sharedDocuments.push(textDocument);
    },
    async shareText(text) {
      sharedTexts.push(text);
    },
    async shareViewImage(_view, fileName) {
      sharedImageNames.push(fileName);
    },
    deleteSharedFiles() {
      sharedDocuments.length = 0;
    },
  };
}
