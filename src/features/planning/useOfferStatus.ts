import { getOfferStatus, type Offer, type OfferStatus } from '@eight-bells/contract/planning/offer';
import type { TripRequest } from '@eight-bells/contract/planning/request';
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

/** `request` as the server will report it, once its open offer has expired by the server's clock. */
export function useCurrentRequest(request: TripRequest): TripRequest {
  const openOffer = request.offers.find(({ status }) => status === 'open');
  const hasExpired = useSyncExternalStore(
    subscribeToClock,
    () => openOffer !== undefined && getOfferStatus(openOffer, serverNow()) === 'expired',
  );
  return hasExpired ? { ...request, status: 'new', reason: 'offerExpired' } : request;
}
