import { Share } from 'react-native';
import type { Sharing } from '../services/device';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
