import { z } from 'zod';
import { calendarDate, id, latitude, longitude, pageQuery, serviceType } from '../core/wire';

export const PLACE_TEXT_LENGTH = 120;

/** Counts under an empty result stop here. */
export const MOST_COUNTED = 99;

/** A query value that was left blank is one that was not given. */
const unlessBlank = <Schema extends z.ZodType>(schema: Schema) =>
  z
    .preprocess(
      (value: z.input<Schema>) => (typeof value === 'string' ? value.trim() || undefined : value),
      schema.optional(),
    )
    .optional();

const numeric = <Schema extends z.ZodType<number, number>>(schema: Schema) =>
  unlessBlank(z.coerce.number<number>().pipe(schema));

export const placeText = unlessBlank(z.string().max(PLACE_TEXT_LENGTH));

const boatFilters = z.object({
  guests: numeric(z.int32().min(1)),
  type: unlessBlank(serviceType),
  maxPrice: numeric(z.int().min(0)).describe('In cents. Compared with the starting price for this party'),
  date: unlessBlank(calendarDate),
  wheelchair: unlessBlank(z.union([z.boolean(), z.stringbool()])).describe('Only roll-on boarding'),
});
export type BoatFilters = z.infer<typeof boatFilters>;

export const filterName = boatFilters.keyof();
export type FilterName = z.infer<typeof filterName>;

export const searchQuery = boatFilters.extend({
  city: placeText.describe('A place as typed. Not read when `lat` and `lng` are given'),
  lat: numeric(latitude),
  lng: numeric(longitude),
});
export type SearchQuery = z.infer<typeof searchQuery>;

/** The edges of a group of map pins, to list only the boats on those docks. */
const dockBounds = z.object({
  south: numeric(latitude),
  west: numeric(longitude),
  north: numeric(latitude),
  east: numeric(longitude),
});
export type DockBounds = z.infer<typeof dockBounds>;

export const boatListQuery = searchQuery.extend({
  ...dockBounds.shape,
  cursor: unlessBlank(pageQuery.shape.cursor),
  limit: pageQuery.shape.limit,
});
export type BoatListQuery = z.infer<typeof boatListQuery>;

export const MAX_SHORTLIST_SIZE = 30;

export const shortlistQuery = z.object({
  ids: z
    .string()
    .describe('Comma-separated boat ids')
    .transform((ids) => ids.split(','))
    .pipe(z.array(id).max(MAX_SHORTLIST_SIZE)),
});
