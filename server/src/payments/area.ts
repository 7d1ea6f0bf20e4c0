import type { Area } from '../core/area';

export const paymentsArea: Area = { routes: [] };
