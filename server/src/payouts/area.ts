import type { Area } from '../core/area';

export const payoutsArea: Area = { routes: [] };
