import type { ServiceType } from '@eight-bells/contract/core/wire';
import type { TripBasics } from '@eight-bells/contract/planning/request';
import { isDayTaken } from '../calendar/captainDays';
import type { Context } from '../core/context';
import { Refusal, refuse } from '../core/refusal';

interface BoatRequirements extends Omit<TripBasics, 'date'> {
  boat: { listed: boolean; capacity: number; serviceTypes: ServiceType[] };
}

/** Returns the error for an unlisted boat, an excess `groupSize` or an unsupported `serviceType`, or null. */
export function findBoatMismatch({ boat, groupSize, serviceType }: BoatRequirements): Refusal | null {
  if (!boat.listed) return new Refusal('boat_unavailable');
  if (groupSize > boat.capacity) {
    return new Refusal('group_too_large', { field: 'groupSize', limit: boat.capacity });
  }
  if (boat.serviceTypes.includes(serviceType)) return null;
  return new Refusal('service_not_offered', { field: 'serviceType' });
}

export function requireMatchingBoat(requirements: BoatRequirements): void {
  const mismatch = findBoatMismatch(requirements);
  if (mismatch) throw mismatch;
}

export async function requireFreeDay(tx: Context, captainId: string, date: string): Promise<void> {
  if (await isDayTaken(tx, captainId, date)) refuse('day_taken', { field: 'date' });
}
