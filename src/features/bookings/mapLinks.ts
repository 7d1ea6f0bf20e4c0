import { formatCoordinates } from '@eight-bells/contract/bookings/format';
import type { Position } from '@eight-bells/contract/core/wire';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { t } from '../../i18n/t';
import { copyText } from './copyText';

// Both URLs target the pin and not the address, because a marina's address can be far from its dock.

function buildDirectionsUrl({ lat, lng }: Position): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}

function buildPinUrl({ lat, lng }: Position, label: string): string {
  // Parentheses delimit the label in a geo: URI, and encodeURIComponent does not escape them.
  const encodedLabel = encodeURIComponent(label.replace(/[()]/g, ''));
  return Platform.select({
    ios: `https://maps.apple.com/?ll=${lat},${lng}&q=${encodedLabel}`,
    android: `geo:${lat},${lng}?q=${lat},${lng}(${encodedLabel})`,
    default: `https://www.google.com/maps/search/?api=1&query=${lat},${lng}`,
  });
}

async function openMapUrl(url: string, position: Position): Promise<void> {
  try {
    await openURL(url);
  } catch {
    await copyText(formatCoordinates(position), t('bookings.meeting.mapsUnavailable'));
  }
}

export const openDirections = (position: Position): Promise<void> =>
  openMapUrl(buildDirectionsUrl(position), position);

export const openInMaps = (position: Position, label: string): Promise<void> =>
  openMapUrl(buildPinUrl(position, label), position);
