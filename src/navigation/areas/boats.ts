import type { Area } from '../area';

export const boats: Area = {};
