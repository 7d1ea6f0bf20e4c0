import type { Area } from '../area';

export const payouts: Area = {};
