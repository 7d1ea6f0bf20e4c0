import { getOfferStatus, type Offer, type OfferStatus } from '@eight-bells/contract/planning/offer';
import { useSyncExternalStore } from 'react';
import { serverNow } from '../../services/serverClock';

const POLL_INTERVAL_MS = 1000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The offer's status by the server's clock. The caller re-renders only when the status changes. */
export function useOfferStatus(offer: Offer): OfferStatus {
  return useSyncExternalStore(subscribeToClock, () => getOfferStatus(offer, serverNow()));
}
