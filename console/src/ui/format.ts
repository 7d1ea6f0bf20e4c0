import type { Contact } from '@eight-bells/contract/console/records';
import type { ServiceType } from '@eight-bells/contract/core/wire';
import { formatPhone } from '@eight-bells/contract/input/contact';

export const SERVICE_LABELS: Record<ServiceType, string> = {
  scattering: 'Ash scattering',
  burial: 'Full-body burial',
};

/** In the operator's time zone. Trip times use the contract's `formatMoment` instead. */
export function formatTimestamp(instant: string): string {
  return new Date(instant).toLocaleString('en-US', { dateStyle: 'medium', timeStyle: 'short' });
}

export function formatContact({ name, email, phone }: Contact): string {
  return [name, email, phone && formatPhone(phone)].filter(Boolean).join('\n');
}

/** Converts labels by value to the `choices` of a react-admin input. */
export function buildChoices(labels: Record<string, string>) {
  return Object.entries(labels).map(([id, name]) => ({ id, name }));
}
