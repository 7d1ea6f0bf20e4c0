import type { Area } from '../core/area';

export const boatsArea: Area = { routes: [] };
