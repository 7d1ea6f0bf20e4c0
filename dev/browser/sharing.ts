import { setStringAsync } from 'expo-clipboard';
import type { Sharing } from '../../src/services/device';
import { testControls } from './testControls';

export const sharing: Sharing = {
  async shareText(text) {
    (testControls().shared ??= []).push({ text });
    await setStringAsync(text);
  },
};
