import { z } from 'zod';
import { latitude, longitude } from '../core/wire';
import { line, paragraph } from '../input/text';
import { photoUrl } from '../photos/photo';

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
  arriveEarlyMin: z.int().min(0).max(180).default(20),
});
export type MeetingPoint = z.infer<typeof meetingPoint>;

export const whatToBring = z.array(line(200).min(1)).max(30);
