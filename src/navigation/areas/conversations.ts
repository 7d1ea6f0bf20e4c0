import type { Area } from '../area';

export const conversations: Area = {};
