import type { Contact } from '@eight-bells/contract/console/records';
import type { ServiceType } from '@eight-bells/contract/core/wire';
import { formatPhone } from '@eight-bells/contract/input/contact';

export const SERVICE_LABELS: Record<ServiceType, string> = {
  scattering: 'Ash scattering',
  burial: 'Full-body burial',
};

/** In the operator's time zone. Trip times use the contract's `formatMoment` instead. */
export function formatTimestamp(instant: string): string {
  const date = new Date(instant);
  const parts = [
    date.toLocaleDateString('en-US', { dateStyle: 'medium' }),
    date.toLocaleTimeString('en-US', { timeStyle: 'short' }),
  ];
  // Non-breaking spaces, so that a narrow cell wraps only between the date and the time.
  return parts.map((part) => part.replaceAll(' ', '\u00a0')).join(', ');
}

export function formatContact({ name, email, phone }: Contact): string {
  return [name, email, phone && formatPhone(phone)].filter(Boolean).join('\n');
}

/** Converts labels by value to the `choices` of a react-admin input. */
export function buildChoices(labels: Record<string, string>) {
  return Object.entries(labels).map(([id, name]) => ({ id, name }));
}
