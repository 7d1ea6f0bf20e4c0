import type { Area } from '../core/area';

export const accountsArea: Area = { routes: [] };
