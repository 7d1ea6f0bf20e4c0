import type { Area } from '../area';

export const checklist: Area = {};
