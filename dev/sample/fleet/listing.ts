import type { PriceItem } from '@eight-bells/contract/boats/boat';
import type { ServiceType } from '@eight-bells/contract/core/wire';

export const ASHES_ONLY: ServiceType[] = ['scattering'];
export const BOTH_SERVICES: ServiceType[] = ['scattering', 'burial'];

const priced =
  (kind: PriceItem['kind'], unit: PriceItem['unit'], serviceType: ServiceType | null = null) =>
  (label: string, dollars: number): PriceItem => ({
    label,
    amountCents: dollars * 100,
    unit,
    kind,
    serviceType,
  });

export const scattering = priced('package', 'flat', 'scattering');
export const burial = priced('package', 'flat', 'burial');
export const burialCharge = priced('required', 'flat', 'burial');
export const charge = priced('required', 'flat');
export const chargePerGuest = priced('required', 'perGuest');
export const extra = priced('extra', 'flat');
export const extraPerGuest = priced('extra', 'perGuest');
