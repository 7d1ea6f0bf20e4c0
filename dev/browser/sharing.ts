import { setStringAsync } from 'expo-clipboard';
import type { Sharing } from '../../src/services/device';
import { testControls } from './testControls';

export const sharing: Sharing = {
  async shareText(text) {
    (testControls().shared ??= []).push({ text });
    await setStringAsync(text);
  },
  shareFile(file) {
    (testControls().shared ??= []).push(file);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([file.text], { type: file.mimeType }));
    link.download = file.name;
    link.click();
    return Promise.resolve();
  },
};
