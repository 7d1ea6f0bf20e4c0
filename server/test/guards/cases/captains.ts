import { boatRoutes } from '@eight-bells/contract/boats/routes';
import { calendarRoutes } from '@eight-bells/contract/calendar/routes';
import { captainRoutes } from '@eight-bells/contract/captains/routes';
import { payoutRoutes } from '@eight-bells/contract/payouts/routes';
import { givenPerson, unusedPhone } from '../../../../dev/given/accounts';
import { givenBoat, givenPapers, HARBORS } from '../../../../dev/given/captains';
import { buildBankAccount, seedPayoutAccount } from '../../../../dev/given/payouts';
import { seedBooking as seedBookingWithNewBoat } from '../../../../dev/given/payments';

async function seedOwnBoat({ ctx, boat: { captain, photos } }) {
  const { id, captain: owner, ...listing } = await givenBoat(ctx, { captain, photos });
  return { owner, params: { id }, listing };
}

export const CAPTAIN_CASES = [
  [captainRoutes.profile, ({ boat }) => ({ owner: boat.captain, privateValue: boat.captain.id })],
  [
    captainRoutes.submit,
    async ({ ctx }) => {
      const owner = await givenPerson(ctx);
      const papers = await givenPapers(ctx, owner);
      return { owner, body: { ...papers, phone: unusedPhone() }, privateValue: papers.licencePhotoUrl };
    },
  ],

  [boatRoutes.list, ({ boat }) => ({ owner: boat.captain, privateValue: boat.id })],
  [boatRoutes.read, seedOwnBoat],
  [boatRoutes.remove, seedOwnBoat],
  [boatRoutes.setActive, async (fixtures) => ({ ...(await seedOwnBoat(fixtures)), body: { active: false } })],
  [
    boatRoutes.create,
    async (fixtures) => {
      const { owner, listing } = await seedOwnBoat(fixtures);
      return { owner, body: listing, privateValue: listing.photos[0] };
    },
  ],
  [
    boatRoutes.update,
    async (fixtures) => {
      const { owner, params, listing } = await seedOwnBoat(fixtures);
      return { owner, params, body: listing };
    },
  ],
  [
    boatRoutes.departureZone,
    ({ boat }) => {
      const { city, state, lat, lng } = HARBORS.miami;
      return { owner: boat.captain, query: { city, state, lat, lng } };
    },
  ],

  [
    calendarRoutes.month,
    async ({ seedBooking }) => {
      const { id, captain, date } = await seedBooking();
      return { owner: captain, query: { month: date.slice(0, 7) }, privateValue: id };
    },
  ],
  [
    calendarRoutes.block,
    async ({ seedOffer }) => {
      const { captain, date } = await seedOffer();
      return { owner: captain, params: { date }, body: { withdrawOffers: true } };
    },
  ],
  [calendarRoutes.unblock, ({ boat }) => ({ owner: boat.captain, params: { date: '2099-01-15' } })],

  [
    payoutRoutes.listPayouts,
    async ({ ctx }) => {
      const { id, captain } = await seedBookingWithNewBoat(ctx);
      return { owner: captain, query: { period: 'upcoming' }, privateValue: id };
    },
  ],
  [
    payoutRoutes.readSummary,
    async ({ ctx, boat }) => {
      const { address } = await seedPayoutAccount(ctx, boat.captain.id);
      return { owner: boat.captain, privateValue: address.line1 };
    },
  ],
  [payoutRoutes.saveAccount, ({ boat }) => ({ owner: boat.captain, body: buildBankAccount() })],
];
