import { LIMITS } from '@eight-bells/contract/core/limits';
import { getOfferStatus } from '@eight-bells/contract/planning/offer';
import { planningRoutes } from '@eight-bells/contract/planning/routes';
import { useNow } from '../../hooks/useNow';
import { useRead } from '../../hooks/useRead';

/** The family's open offers. `offers` excludes any that expired after the response was cached. */
export function useOpenOffers() {
  const nowMs = useNow().getTime();
  const query = useRead(
    planningRoutes.openOffers,
    { query: { limit: LIMITS.pageSize } },
    { saved: 'recent' },
  );
  const offers = query.data?.items.filter((offer) => getOfferStatus(offer, nowMs) === 'open') ?? [];
  return { query, offers };
}
