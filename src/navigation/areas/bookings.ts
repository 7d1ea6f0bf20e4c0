import type { Area } from '../area';

export const bookings: Area = {};
