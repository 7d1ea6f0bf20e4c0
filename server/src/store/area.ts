import type { Area } from '../core/area';

export const storeArea: Area = { routes: [] };
