import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '../files';

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // No type filter: Android's file providers disagree on the MIME type of a CSV file.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) {
      return null;
    }
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, formPart: file };
  },
};
