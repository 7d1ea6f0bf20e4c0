import type { Area } from '../area';

export const captains: Area = {};
