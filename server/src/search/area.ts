import type { Area } from '../core/area';

export const searchArea: Area = { routes: [] };
