import { bookingRoutes as routes } from '@eight-bells/contract/bookings/routes';
import { checklistRoutes } from '@eight-bells/contract/checklist/routes';
import { disputeRoutes } from '@eight-bells/contract/disputes/routes';
import { guestRoutes } from '@eight-bells/contract/guests/routes';
import { paymentRoutes } from '@eight-bells/contract/payments/routes';
import { unusedPhone } from '../../../../dev/given/accounts';
import { buildCard } from '../../../../dev/given/payments';
import { seedCompletedBooking } from '../../../../dev/given/payouts';
import { givenPhoto } from '../../../../dev/given/photos';
import { proposeDate } from '../../../src/bookings/proposals';
import { loadBooking } from '../../../src/bookings/readBooking';
import { updateDetails } from '../../../src/bookings/updateDetails';
import { createGuestLink } from '../../../src/guests/guestLinks';
import { createRecordCase } from './createRecordCase';

const createBookingCase = (allowedRole, buildInput) =>
  createRecordCase('seedBooking', allowedRole, buildInput);

async function seedCaptainProposal({ id, date }, { ctx }) {
  await proposeDate(ctx, id, 'captain', { date, localTime: '14:00', note: '' });
  return { body: { proposalId: (await loadBooking(ctx, id)).proposal.id } };
}

async function seedDetailChange({ id }, { ctx }) {
  await updateDetails(ctx, id, { whatToBring: ['A hat'] });
  return { body: { changedAt: (await loadBooking(ctx, id)).change.changedAt } };
}

function buildChecklistChanges() {
  const changedAt = new Date().toISOString();
  const items = [{ text: 'The photo album', part: 'day', removed: false, changedAt }];
  return { body: { items, ticks: [{ key: 'standard:shoes', checked: true, changedAt }] } };
}

async function seedGuestCase({ ctx, seedBooking }) {
  const { id, family, captain, boat } = await seedBooking();
  const photoUrl = await givenPhoto(ctx, { ownerId: captain.id, purpose: 'dock' });
  await updateDetails(ctx, id, { meeting: { ...boat.meeting, photoUrl } });
  const guestUrl = await createGuestLink(ctx, family.id, id);
  return { params: { token: guestUrl.split('/').at(-1) } };
}

export const BOOKING_CASES = [
  [
    paymentRoutes.acceptOffer,
    createRecordCase('seedOffer', 'family', () => ({ body: { card: buildCard() } })),
  ],
  [
    paymentRoutes.readProgress,
    async ({ seedBooking }) => {
      const { family, offerId, paymentId } = await seedBooking();
      return { owner: family, query: { offerId, idempotencyKey: 'key' }, privateValue: paymentId };
    },
  ],

  [
    routes.listBookings,
    async ({ seedBooking }) => {
      const { id, family } = await seedBooking();
      return { owner: family, query: { role: 'family', period: 'upcoming' }, privateValue: id };
    },
  ],
  [routes.readBooking, createBookingCase('either')],
  [routes.readAvailableDays, createBookingCase('either')],
  [
    routes.previewRefundDeadlines,
    createBookingCase('either', ({ date }) => ({ query: { date, localTime: '14:00' } })),
  ],
  [routes.setFamilyPhone, createBookingCase('family', () => ({ body: { phone: unusedPhone() } }))],
  [
    routes.setBackupContact,
    createBookingCase('captain', () => ({ body: { name: 'Sam', phone: unusedPhone() } })),
  ],
  [routes.removeBackupContact, createBookingCase('captain')],
  [
    routes.updateDetails,
    createBookingCase('captain', ({ boat }) => ({ body: { meeting: boat.meeting, whatToBring: ['A hat'] } })),
  ],
  [routes.acknowledgeChange, createBookingCase('family', seedDetailChange)],
  [routes.postWeather, createBookingCase('captain', () => ({ body: { status: 'watching', note: 'Fog.' } }))],
  [
    routes.proposeDate,
    createBookingCase('either', ({ date }) => ({ body: { date, localTime: '14:00', note: 'Later?' } })),
  ],
  [routes.acceptProposal, createBookingCase('family', seedCaptainProposal)],
  [routes.declineProposal, createBookingCase('either', seedCaptainProposal)],
  [
    routes.cancelBooking,
    createBookingCase('either', ({ amountCents }) => ({
      body: { expectedRefundCents: amountCents, note: 'Sorry.' },
    })),
  ],
  [
    routes.completeBooking,
    async ({ ctx }) => {
      const { id, captain, family } = await seedCompletedBooking(ctx);
      const body = { position: { lat: 32.6, lng: -117.4 }, localTime: '10:00', epaFiler: 'captain' };
      return { owner: captain, counterpart: family, params: { id }, body };
    },
  ],

  [checklistRoutes.readChecklist, createBookingCase('family')],
  [checklistRoutes.updateChecklist, createBookingCase('family', buildChecklistChanges)],

  [guestRoutes.readLink, createBookingCase('family')],
  [guestRoutes.createLink, createBookingCase('family')],
  [guestRoutes.revokeLink, createBookingCase('family')],
  [guestRoutes.createCalendarLink, createBookingCase('either')],
  [
    guestRoutes.readCalendarFile,
    async ({ world, seedBooking }) => {
      const { id, family } = await seedBooking();
      const { url } = await world.call(family, guestRoutes.createCalendarLink, { params: { id } });
      return { params: { token: url.split('/').at(-2) } };
    },
  ],
  [guestRoutes.readPage, seedGuestCase],
  [guestRoutes.readCalendarFeed, seedGuestCase],
  [guestRoutes.readDockPhoto, seedGuestCase],

  [
    disputeRoutes.create,
    async ({ seedBooking }) => {
      const { id, family } = await seedBooking();
      return {
        owner: family,
        body: { subject: 'booking', subjectId: id, description: 'The boat was late.' },
      };
    },
  ],
  [
    disputeRoutes.list,
    async ({ seedOrder }) => {
      const { id, buyer } = await seedOrder();
      return { owner: buyer, query: { subject: 'order', subjectId: id } };
    },
  ],
];
