import { setStringAsync } from 'expo-clipboard';
import { showNotice } from '../../ui/notice';

export async function copyText(text: string, noticeText: string): Promise<void> {
  await setStringAsync(text);
  showNotice({ tone: 'info', text: noticeText });
}
