import type { MeetingPoint } from '../boats/meetingPoint';
import { formatList } from '../core/list';
import type { Position } from '../core/wire';
import type { ChangedField } from './booking';

/** Prefixes `label` to a bare identifier such as "B" or "14A", and leaves "Fuel dock" or "Slip 14" as typed. */
function labelIdentifier(label: string, value: string): string {
  const isBareIdentifier = /^#?(?:[a-z]{1,2}|[a-z]{0,2}[- ]?\d+[a-z]?)$/i.test(value);
  return isBareIdentifier ? `${label} ${value}` : value;
}

/** "Dock B, Slip 14", or an empty string if the captain gave neither. */
export function formatDockAndSlip({ dock, slip }: Pick<MeetingPoint, 'dock' | 'slip'>): string {
  return [labelIdentifier('Dock', dock), labelIdentifier('Slip', slip)].filter(Boolean).join(', ');
}

export function formatMeetingPoint(meeting: Pick<MeetingPoint, 'address' | 'dock' | 'slip'>): string {
  return [meeting.address, formatDockAndSlip(meeting)].filter(Boolean).join(', ');
}

/** Signed decimal degrees, which map apps accept when pasted. */
export function formatCoordinates({ lat, lng }: Position): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

const CHANGED_FIELD_LABELS: Record<ChangedField, string> = {
  address: 'address',
  dock: 'dock',
  slip: 'slip',
  pin: 'map pin',
  arriveBy: 'arrival time',
  directions: 'walking directions',
  parking: 'parking',
  gateCode: 'gate code',
  stepFreeRoute: 'step-free route',
  photo: 'dock photo',
  whatToBring: 'list of what to bring',
  captainPhone: 'phone number to call',
};

/** "the dock, slip and gate code" */
export function formatChangedFields(fields: readonly ChangedField[]): string {
  const labels = fields.map((field) => CHANGED_FIELD_LABELS[field]);
  return `the ${formatList(labels)}`;
}
