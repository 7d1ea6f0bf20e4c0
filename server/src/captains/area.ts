import type { Area } from '../core/area';

export const captainsArea: Area = { routes: [] };
