import type { z } from 'zod';
import type { Access } from './route';

/** An event that the app sends. The server acknowledges it with `reply`, or with `{error}`. */
export interface SocketEvent {
  summary: string;
  access: Extract<Access, 'user' | 'party'>;
  payload: z.ZodType;
  reply: z.ZodType;
}
