import type { Area } from '../core/area';

export const guestsArea: Area = { routes: [] };
