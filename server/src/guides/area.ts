import type { Area } from '../core/area';

export const guidesArea: Area = { routes: [] };
