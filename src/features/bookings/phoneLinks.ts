import { formatPhone } from '@eight-bells/contract/input/contact';
import { canOpenURL, openURL } from 'expo-linking';
import { t } from '../../i18n/t';
import { copyText } from './copyText';

/** Opens the dialer or the messaging app. On a device that has neither, it copies `phone` instead. */
export async function openPhoneLink(scheme: 'tel' | 'sms', phone: string): Promise<void> {
  const url = `${scheme}:${phone}`;
  try {
    await openURL(url);
  } catch {
    // iOS also rejects when the user dismisses its call prompt.
    const isSupported = await canOpenURL(url).catch(() => false);
    if (!isSupported) await copyText(formatPhone(phone), t(`bookings.contact.unsupported.${scheme}`));
  }
}
