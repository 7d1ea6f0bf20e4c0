import type { Area } from '../area';

export const calendar: Area = {};
