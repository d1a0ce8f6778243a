import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../services';
import { getExportDirectory } from './directories';

export const deviceSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ fileName, mimeType, contents }) {
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(contents);
    await shareAsync(file.uri, { mimeType });
  },
};
