import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { LocalFile } from './files';

export interface PickedDocument extends LocalFile {
  name: string;
  sizeBytes: number;
}

export interface DocumentPicker {
  /** Offers every type, because providers label CSV inconsistently. Resolves to null on cancel. */
  pickDocument(): Promise<PickedDocument | null>;
}

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) {
      return null;
    }
    return {
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType ?? 'application/octet-stream',
      sizeBytes: asset.size ?? new File(asset.uri).size,
    };
  },
};
