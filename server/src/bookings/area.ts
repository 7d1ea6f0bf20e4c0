import type { Area } from '../core/area';

export const bookingsArea: Area = { routes: [] };
