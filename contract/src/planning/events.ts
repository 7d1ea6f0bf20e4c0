import { z } from 'zod';
import { offerEnding } from './offer';
import { requestEnding, tripBasics } from './request';

/** What happens to a request or its offers, as a line in the conversation. None holds anyone's own words. */
export const planningEvent = z.discriminatedUnion('kind', [
  tripBasics.extend({ kind: z.literal('requestSent') }),
  // Only what changed is given. With none of the three, the change was to the wishes or other details.
  tripBasics.partial().extend({ kind: z.literal('requestChanged') }),
  z.object({ kind: z.literal('requestEnded'), reason: requestEnding }),
  z.object({ kind: z.literal('offerEnded'), reason: offerEnding }),
]);
export type PlanningEvent = z.infer<typeof planningEvent>;
