import type { Area } from '../core/area';

export const disputesArea: Area = { routes: [] };
