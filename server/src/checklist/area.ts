import type { Area } from '../core/area';

export const checklistArea: Area = { routes: [] };
