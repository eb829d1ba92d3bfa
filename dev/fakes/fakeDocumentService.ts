import type {
  DocumentService,
  TextDocument,
} from '../../src/services/documents/documentService';

interface FakeDocumentService extends DocumentService {
  sharedDocuments: TextDocument[];
  /** Sets the file that the picker returns. Without one, it is dismissed. */
  setPickedFile(name: string, content: string | Uint8Array): void;
}

export function createFakeDocumentService(): FakeDocumentService {
  const sharedDocuments: TextDocument[] = [];
  let pickedFile: { name: string; bytes: Uint8Array } | null = null;

  return {
    sharedDocuments,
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
    deleteSharedFiles() {
      sharedDocuments.length = 0;
    },
  };
}
