import type { Booking } from '@eight-bells/contract/bookings/booking';
import { shiftDay } from '@eight-bells/contract/core/time';
import type { RequestFields } from '@eight-bells/contract/planning/request';
import { cancelBooking } from '@eight-bells/server/bookings/cancelBooking';
import { completeBooking } from '@eight-bells/server/bookings/completeBooking';
import { setBackupContact, setFamilyPhone } from '@eight-bells/server/bookings/contacts';
import { postWeather } from '@eight-bells/server/bookings/postWeather';
import { proposeDate } from '@eight-bells/server/bookings/proposals';
import { updateDetails } from '@eight-bells/server/bookings/updateDetails';
import type { Context } from '@eight-bells/server/core/context';
import type { SampleFamily } from './accounts';
import { hoursEarlier } from './earlier';

export interface BookingScenario {
  family: SampleFamily;
  boatName: string;
  /** Days from today to the trip. Negative for a past trip. */
  dayOffset: number;
  localTime: string;
  amountCents: number;
  request: Partial<RequestFields> & { groupSize: number };
  /** What happens after payment. */
  advance: (ctx: Context, booking: Booking) => Promise<void>;
}

const OFF_POINT_LOMA = { lat: 32.625, lng: -117.33 };
const BACKUP_CONTACT = { name: 'Sam Ortega, first mate', phone: '+16195550119' };

function completeOnReturn(ctx: Context, { id, returnTime }: Booking): Promise<void> {
  const clock = { now: () => new Date(returnTime) };
  return completeBooking({ ...ctx, clock }, id, {
    position: OFF_POINT_LOMA,
    localTime: '10:05',
    epaFiler: 'captain',
  });
}

const COMPLETED = { localTime: '09:00', advance: completeOnReturn };

export const BOOKING_SCENARIOS: BookingScenario[] = [
  // The family login
  {
    family: 'family',
    boatName: 'Evening Star',
    dayOffset: 9,
    localTime: '09:00',
    amountCents: 95_500,
    request: {
      groupSize: 10,
      inMemoryOf: 'Joan Whitaker',
      wishes: 'My sister asked for white roses and no speeches.',
      mobilityNeeds: 'One guest uses a walker.',
    },
    advance: (ctx, { id }) => setBackupContact(ctx, id, BACKUP_CONTACT),
  },
  {
    family: 'family',
    boatName: 'Sandpiper',
    dayOffset: 6,
    localTime: '10:00',
    amountCents: 52_500,
    request: { groupSize: 6, inMemoryOf: 'Joan Whitaker' },
    advance: (ctx, { id }) =>
      cancelBooking(hoursEarlier(ctx, 11 * 24), id, {
        actor: 'family',
        note: 'More of the family can come than we thought, so we need a larger boat.',
      }),
  },
  {
    ...COMPLETED,
    family: 'family',
    boatName: 'Kindred',
    dayOffset: -44,
    amountCents: 62_000,
    request: { groupSize: 4, inMemoryOf: 'Edith Whitaker' },
  },

  // The captain login
  {
    family: 'brooks',
    boatName: 'Evening Star',
    dayOffset: 0,
    localTime: '15:30',
    amountCents: 121_000,
    request: {
      groupSize: 8,
      inMemoryOf: 'Calvin Brooks',
      wishes: 'We will bring a recording of his trumpet.',
    },
    advance: async (ctx, { id }) => {
      await setFamilyPhone(ctx, id, '+16025550184');
      await postWeather(hoursEarlier(ctx, 18), id, {
        status: 'goingAhead',
        note: 'Light wind and a low swell. Bring a jacket for the way home.',
      });
    },
  },
  {
    family: 'alvarez',
    boatName: 'Kindred',
    dayOffset: 2,
    localTime: '10:00',
    amountCents: 66_500,
    request: { groupSize: 5, inMemoryOf: 'Inés Álvarez' },
    advance: async (ctx, { id, meeting }) => {
      await setFamilyPhone(ctx, id, '+17605550183');
      if (meeting) await updateDetails(hoursEarlier(ctx, 7), id, { meeting: { ...meeting, slip: '9' } });
      await postWeather(hoursEarlier(ctx, 6), id, {
        status: 'watching',
        note: 'There may be fog early. I will decide tomorrow evening.',
      });
    },
  },
  {
    family: 'raman',
    boatName: 'Evening Star',
    dayOffset: -1,
    localTime: '08:00',
    amountCents: 91_000,
    request: { groupSize: 11, inMemoryOf: 'Lakshmi Raman' },
    advance: async (ctx, { id, date }) => {
      await postWeather(hoursEarlier(ctx, 60), id, {
        status: 'postponed',
        note: 'There is a small craft advisory. I am sorry.',
      });
      await proposeDate(hoursEarlier(ctx, 9), id, 'family', {
        date: shiftDay(date, 37),
        localTime: '08:00',
        note: 'My brother can fly back for this day.',
      });
    },
  },
  {
    family: 'oconnell',
    boatName: 'Evening Star',
    dayOffset: -8,
    localTime: '11:00',
    amountCents: 90_000,
    request: { groupSize: 7, inMemoryOf: 'Nora O’Connell' },
    advance: (ctx, { id }) => cancelBooking(hoursEarlier(ctx, 12 * 24), id, { actor: 'family' }),
  },
  {
    ...COMPLETED,
    family: 'nguyen',
    boatName: 'Kindred',
    dayOffset: -2,
    amountCents: 71_000,
    request: { groupSize: 6, inMemoryOf: 'Minh Tran' },
  },
  {
    ...COMPLETED,
    family: 'longName',
    boatName: 'Evening Star',
    dayOffset: -15,
    amountCents: 132_400,
    request: { groupSize: 12, inMemoryOf: 'Evangelia Konstantinidis-Whitfield' },
  },
];
