import type { Area } from '../core/area';

export const planningArea: Area = { routes: [] };
