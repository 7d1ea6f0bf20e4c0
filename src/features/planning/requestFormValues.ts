import { problem } from '@eight-bells/contract/core/problem';
import type { ServiceType } from '@eight-bells/contract/core/wire';
import { typedCount } from '@eight-bells/contract/input/amount';
import type { BoatDays } from '@eight-bells/contract/planning/boat';
import { type RequestFields, requestFields } from '@eight-bells/contract/planning/request';
import type { z } from 'zod';
import { t } from '../../i18n/t';
import type { RequestPrefill } from '../../lib/screenParams';

export function buildRequestSchema(capacity: number) {
  const groupSize = requestFields.shape.groupSize.max(capacity, problem('group_too_large', capacity));
  return requestFields.extend({ groupSize: typedCount.pipe(groupSize) });
}

export type RequestFormValues = Partial<z.input<ReturnType<typeof buildRequestSchema>>>;

export const isDayAvailable = ({ from, to, taken }: BoatDays, date: string): boolean =>
  date >= from && date <= to && !taken.includes(date);

interface DefaultSources {
  serviceTypes: ServiceType[];
  days: BoatDays;
  prefill: RequestPrefill;
  sourceRequest?: RequestFields;
}

/** `prefill` takes precedence over `sourceRequest`. A date that the boat cannot do becomes `unavailableDate`. */
export function buildRequestDefaults({ serviceTypes, days, prefill, sourceRequest }: DefaultSources) {
  const date = prefill.date ?? sourceRequest?.date ?? '';
  const isAvailable = isDayAvailable(days, date);
  const preferredService = prefill.serviceType ?? sourceRequest?.serviceType ?? 'scattering';
  const values: RequestFormValues = {
    date: isAvailable ? date : '',
    flexibleDates: sourceRequest?.flexibleDates ?? false,
    groupSize: String(prefill.guests ?? sourceRequest?.groupSize ?? ''),
    serviceType: serviceTypes.includes(preferredService) ? preferredService : serviceTypes[0],
    wishes: sourceRequest?.wishes ?? '',
    inMemoryOf: sourceRequest?.inMemoryOf ?? '',
    mobilityNeeds: sourceRequest?.mobilityNeeds || (prefill.wheelchair ? t('planning.form.wheelchair') : ''),
  };
  return { values, unavailableDate: isAvailable ? '' : date };
}
