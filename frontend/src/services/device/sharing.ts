import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../services';
import { getExportDirectory } from './directories';

// A file name may contain a home's name, which is free text.
const RESERVED_CHARACTERS = /[/\\:*?"<>|#%]/g;

export const deviceSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ fileName, mimeType, contents }) {
    const file = new File(
      getExportDirectory(),
      fileName.replace(RESERVED_CHARACTERS, '-'),
    );
    file.create({ intermediates: true, overwrite: true });
    file.write(contents);
    await shareAsync(file.uri, { mimeType });
  },
};
