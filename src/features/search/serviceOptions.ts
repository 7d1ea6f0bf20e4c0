import type { ServiceType } from '@eight-bells/contract/core/wire';
import { t } from '../../i18n/t';
import { formatService } from './formatters';

/** In display order. */
export const SERVICE_TYPES: readonly ServiceType[] = ['scattering', 'burial'];

export function buildServiceOptions(serviceTypes: readonly ServiceType[]) {
  return serviceTypes.map((value) => ({
    value,
    label: formatService(value),
    detail: t(`search.serviceMeaning.${value}`),
  }));
}
