import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../services/device';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  // The file stays in the cache: on Android the app that receives it may read it after the sheet closes.
  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name.replace(/[^\w.-]+/g, '-'));
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
