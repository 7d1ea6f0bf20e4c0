import { join } from 'node:path';

/** A file shipped beside the server. This module sits one folder deep, in `src/` and in `dist/` alike. */
export const shippedPath = (...parts: string[]): string => join(import.meta.dirname, '..', ...parts);
