import type { Area } from '../core/area';

export const consoleArea: Area = { routes: [] };
