import type { Area } from '../area';

export const planning: Area = {};
