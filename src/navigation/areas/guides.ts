import type { Area } from '../area';

export const guides: Area = {};
