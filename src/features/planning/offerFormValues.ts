import { estimatePrice } from '@eight-bells/contract/boats/price';
import { getLocalTime } from '@eight-bells/contract/core/time';
import type { ServiceType } from '@eight-bells/contract/core/wire';
import { typedCount, typedDollars } from '@eight-bells/contract/input/amount';
import { newOffer } from '@eight-bells/contract/planning/offer';
import type { TripRequest } from '@eight-bells/contract/planning/request';
import { z } from 'zod';

const DEFAULT_LOCAL_TIME = '09:00';
const DEFAULT_EXPIRY_DAYS = 7;
const DEFAULT_DURATION_MIN: Record<ServiceType, number> = { scattering: 120, burial: 360 };

export const offerFormSchema = z.object({
  amountCents: typedDollars.pipe(newOffer.shape.amountCents),
  inclusions: newOffer.shape.inclusions.unwrap(),
  date: newOffer.shape.date.unwrap(),
  localTime: newOffer.shape.localTime,
  durationMin: typedCount.pipe(newOffer.shape.durationMin),
  expiresInDays: newOffer.shape.expiresInDays,
});
export type OfferFormValues = z.input<typeof offerFormSchema>;
export type OfferFormOutput = z.output<typeof offerFormSchema>;

/** Formats cents for the price input, which shows its own dollar sign. */
export const formatAmountInput = (amountCents: number): string =>
  (amountCents / 100).toFixed(amountCents % 100 === 0 ? 0 : 2);

export const estimateRequest = ({ boat, serviceType, groupSize }: TripRequest) =>
  estimatePrice(boat.prices, serviceType, groupSize);

/** Reads a duration from a package label such as "Sunset trip, 2.5 hours". Returns undefined if it has none. */
function parseDurationMin(label = ''): number | undefined {
  const hours = Number(/(?:^|[\s(,])(\d+(?:\.\d+)?)[\s-]*(?:hour|hr)/i.exec(label)?.[1] ?? 0);
  const minutes = Number(/(\d+)[\s-]*min(?:ute)?s?\b/i.exec(label)?.[1] ?? 0);
  return Math.round(hours * 60 + minutes) || undefined;
}

/** Reuses each part of the latest offer that still matches the request, and otherwise the boat's price list. */
export function buildOfferDefaults(request: TripRequest): OfferFormValues {
  const [latestOffer] = request.offers;
  const sameServiceOffer = latestOffer?.serviceType === request.serviceType ? latestOffer : undefined;
  const sameGroupOffer = sameServiceOffer?.groupSize === request.groupSize ? sameServiceOffer : undefined;
  const estimate = estimateRequest(request);
  const amountCents = sameGroupOffer?.amountCents ?? estimate?.totalCents;
  const packageDurationMin = parseDurationMin(estimate?.lines[0]?.item.label);
  return {
    amountCents: amountCents === undefined ? '' : formatAmountInput(amountCents),
    inclusions: sameGroupOffer?.inclusions ?? estimate?.lines.map(({ item }) => item.label).join('\n') ?? '',
    date: latestOffer?.requestedDate === request.date ? latestOffer.date : request.date,
    localTime: latestOffer ? getLocalTime(latestOffer.startTime) : DEFAULT_LOCAL_TIME,
    durationMin: String(
      sameServiceOffer?.durationMin ?? packageDurationMin ?? DEFAULT_DURATION_MIN[request.serviceType],
    ),
    expiresInDays: DEFAULT_EXPIRY_DAYS,
  };
}
