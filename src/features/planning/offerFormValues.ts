import { estimatePrice } from '@eight-bells/contract/boats/price';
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
  const [latest] = request.offers;
  const sameService = latest?.serviceType === request.serviceType ? latest : undefined;
  const sameGroup = sameService?.groupSize === request.groupSize ? sameService : undefined;
  const estimate = estimateRequest(request);
  const amountCents = sameGroup?.amountCents ?? estimate?.totalCents;
  const packageDurationMin = parseDurationMin(estimate?.lines[0]?.item.label);
  return {
    amountCents: amountCents === undefined ? '' : formatAmountInput(amountCents),
    inclusions: sameGroup?.inclusions ?? estimate?.lines.map(({ item }) => item.label).join('\n') ?? '',
    date: latest?.requestedDate === request.date ? latest.date : request.date,
    // `startTime` carries the departure point's offset, so its HH:MM is the local time there.
    localTime: latest?.startTime.slice(11, 16) ?? DEFAULT_LOCAL_TIME,
    durationMin: String(
      sameService?.durationMin ?? packageDurationMin ?? DEFAULT_DURATION_MIN[request.serviceType],
    ),
    expiresInDays: DEFAULT_EXPIRY_DAYS,
  };
}
