import { z } from 'zod';
import { LIMITS } from './limits';
import { problem } from './problem';

export const id = z.uuid().toLowerCase();
export const idParams = z.object({ id });

export const cents = z.int().min(0);

/** `YYYY-MM-DD`, a day at the departure point. */
export const calendarDate = z.iso.date().refine((date) => date >= '1900', problem('invalid'));

/** `HH:MM` on the clock at the departure point. */
export const localTime = z.iso.time({ precision: -1 });

/** ISO 8601 with an offset: the departure point's, wherever the record has one. */
export const instant = z.string().meta({ format: 'date-time' });

/** The zone's label at one instant, such as "PST". A field `x` has its label in `xZone`. */
export const zoneLabel = z.string();

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const position = z.object({ lat: latitude, lng: longitude });
export type Position = z.infer<typeof position>;

export const serviceType = z.enum(['burial', 'scattering']);
export type ServiceType = z.infer<typeof serviceType>;

/** The two sides of a trip, which are also the app's two modes. */
export const role = z.enum(['family', 'captain']);
export type Role = z.infer<typeof role>;

export const pageQuery = z.object({
  cursor: z.base64url().max(400).optional(),
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.pageSize).default(20),
});
export type PageQuery = z.infer<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const errorReply = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    limit: z.string().optional(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorReply = z.infer<typeof errorReply>;
