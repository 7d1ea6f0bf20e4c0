import type { Role } from '@eight-bells/contract/core/wire';
import type { PlanningEvent } from '@eight-bells/contract/planning/events';
import type { RequestReason } from '@eight-bells/contract/planning/request';

interface EventAlert {
  recipient: Role;
  subject: string;
  body: string;
}

const ASK_ANOTHER_CAPTAIN =
  'You can send the same request to other boats nearby, with nothing to type again.';

const BOAT_UNAVAILABLE: EventAlert = {
  recipient: 'family',
  subject: 'A boat that you asked about is no longer listed',
  body: ASK_ANOTHER_CAPTAIN,
};

const TRIP_CHANGED: EventAlert = {
  recipient: 'captain',
  subject: 'A family has changed their request',
  body: 'The date, group size or service is different. They are waiting for an offer for the new plan.',
};

const ALERTS_BY_REASON: Partial<Record<RequestReason, EventAlert>> = {
  declined: { recipient: 'family', subject: 'A captain cannot take your request', body: ASK_ANOTHER_CAPTAIN },
  boatRemoved: BOAT_UNAVAILABLE,
  // If the family is the deleted account, `alertUser` sends nothing.
  accountDeleted: BOAT_UNAVAILABLE,
  offerWithdrawn: {
    recipient: 'family',
    subject: 'A captain has withdrawn an offer',
    body: 'Your request stays open, so the captain can send another offer.',
  },
  dayTaken: {
    recipient: 'family',
    subject: 'An offered day is no longer available',
    body: 'You can choose another day, or send the same request to other boats nearby.',
  },
  offerDeclined: {
    recipient: 'captain',
    subject: 'A family has declined your offer',
    body: 'Their request stays open, so you can send another offer.',
  },
};

/** The alert for an event that requires the other participant to act. Events schedule no unread alert. */
export function findEventAlert(event: PlanningEvent): EventAlert | undefined {
  if ('reason' in event) return ALERTS_BY_REASON[event.reason];
  const hasTripChanged =
    event.kind === 'requestChanged' && (event.date ?? event.groupSize ?? event.serviceType);
  return hasTripChanged ? TRIP_CHANGED : undefined;
}
