import type { Area } from '../core/area';

export const conversationsArea: Area = { routes: [] };
