import type { Area } from '../area';

export const disputes: Area = {};
