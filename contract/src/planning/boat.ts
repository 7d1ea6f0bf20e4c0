import { z } from 'zod';
import { boarding } from '../boats/boat';

/** A boat as a request or an offer names it. It stays readable once the boat is no longer listed. */
export const plannedBoat = z.object({
  id: z.string(),
  name: z.string(),
  photo: z.string().nullable(),
  capacity: z.int(),
  departureName: z.string(),
  city: z.string(),
  state: z.string(),
  boarding,
  hasRestroom: z.boolean(),
  hasShade: z.boolean(),
  listed: z.boolean(),
});
export type PlannedBoat = z.infer<typeof plannedBoat>;

export const boatDays = z.object({
  from: z.string().describe('Tomorrow at the departure point'),
  to: z.string().describe('The last day that can be requested'),
  taken: z.array(z.string()),
});
export type BoatDays = z.infer<typeof boatDays>;
