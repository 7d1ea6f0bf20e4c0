import type { Area } from '../core/area';

export const calendarArea: Area = { routes: [] };
