import { z } from 'zod';
import { latitude, longitude } from '../core/wire';
import { line, paragraph } from '../input/text';
import { photoUrl } from '../photos/photo';

export const ARRIVE_EARLY_MIN = { usual: 20, most: 180 };

/** Private until a booking is confirmed. Set once per boat, copied to each booking and changeable there. */
export const meetingPoint = z.object({
  address: line(200).min(1),
  dock: line(80).default(''),
  slip: line(40).default(''),
  lat: latitude,
  lng: longitude,
  directions: paragraph(600).default(''),
  parking: paragraph(400).default(''),
  gateCode: line(40).default(''),
  stepFreeRoute: paragraph(400).default(''),
  photoUrl: photoUrl.nullable().default(null),
  arriveEarlyMin: z.int().min(0).max(ARRIVE_EARLY_MIN.most).default(ARRIVE_EARLY_MIN.usual),
});
export type MeetingPoint = z.infer<typeof meetingPoint>;

/** The same in a reply. */
export const savedMeetingPoint = z.object({
  address: z.string(),
  dock: z.string(),
  slip: z.string(),
  lat: z.number(),
  lng: z.number(),
  directions: z.string(),
  parking: z.string(),
  gateCode: z.string(),
  stepFreeRoute: z.string(),
  photoUrl: z.string().nullable(),
  arriveEarlyMin: z.int(),
}) satisfies z.ZodType<MeetingPoint>;

export const MOST_THINGS_TO_BRING = 30;

/** Blank entries are dropped, so a form may submit an empty row. */
export const whatToBring = z
  .array(line(200))
  .overwrite((items) => items.filter((item) => item !== ''))
  .max(MOST_THINGS_TO_BRING);
