import type { View } from 'react-native';

export interface PickedDocument {
  name: string;
  /** `null` when the file has more than the requested `maxByteCount`. */
  bytes: Uint8Array | null;
}

export interface TextDocument {
  name: string;
  mimeType: string;
  /** Written as UTF-8. */
  text: string;
}

export interface DocumentService {
  /** Opens the system's file picker. Resolves to `null` when it is dismissed. */
  pickDocument(maxByteCount: number): Promise<PickedDocument | null>;
  /** Opens the share sheet. Also resolves when it is dismissed. */
  shareDocument(textDocument: TextDocument): Promise<void>;
  /** Opens the share sheet with a message. Also resolves when it is dismissed. */
  shareText(text: string): Promise<void>;
  /** As `shareDocument`, with a PNG file of `view`, which must set `collapsable={false}`. */
  shareViewImage(view: View, fileName: string): Promise<void>;
  /** Deletes any shared file that is still in the cache. */
  deleteSharedFiles(): void;
}
