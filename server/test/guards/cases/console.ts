import { consoleRoutes as routes } from '@eight-bells/contract/console/routes';
import { givenCaptain } from '../../../../dev/given/captains';
import { seedFailedPayout, seedOwedRefund, seedUnknownPayment } from '../../../../dev/given/console';
import { seedMessage } from '../../../../dev/given/conversations';
import { givenPhoto, plainJpeg } from '../../../../dev/given/photos';
import { seedProduct } from '../../../../dev/given/store';
import { issueCode } from '../../../src/accounts/codes';
import { readCaptain } from '../../../src/captains/readCaptain';
import { startOperatorSession } from '../../../src/console/operatorSessions';
import { openDispute } from '../../../src/disputes/openDispute';
import { getPhotoId } from '../../../src/photos/photos';
import { shipOrder } from '../../../src/store/orderStatus';

const SEARCH = { q: 'Ruth' };
const QUEUE_SEARCH = { ...SEARCH, view: 'all' };
const SHIPMENT = { carrier: 'USPS', trackingNumber: '9400 1000' };
const REFUND = { amountCents: 1000, previousRefundCents: 0 };
const NOTED_REFUND = { ...REFUND, note: 'The trip was shortened.' };
const GUIDE = {
  title: 'Ohio',
  summary: 'A summary.',
  minDistanceNote: 'A distance.',
  permitSteps: ['A permit step.'],
  burialSteps: ['A burial step.'],
  travelSteps: ['A travel step.'],
  checklistItems: [{ part: 'day', serviceType: 'burial', text: 'An item', detail: 'A detail.' }],
  offices: ['An office'],
  sources: [{ kind: 'law', title: 'A statute', url: 'https://example.com/statute' }],
};

const seedCaptainParams = async ({ ctx }) => ({ id: (await givenCaptain(ctx)).id });
const seedOrderParams = async ({ seedOrder }) => ({ id: (await seedOrder()).id });
const seedBookingParams = async ({ seedBooking }) => ({ id: (await seedBooking()).id });

async function seedDocumentParams({ ctx, boat }) {
  const { userId, licencePhotoUrl } = await readCaptain(ctx, boat.captain.id);
  return { id: userId, photoId: getPhotoId(licencePhotoUrl) };
}

async function seedShippedOrderParams(fixtures) {
  const params = await seedOrderParams(fixtures);
  await shipOrder(fixtures.ctx, params.id, SHIPMENT);
  return params;
}

async function seedDisputePhotoParams({ ctx, seedBooking }) {
  const { id: subjectId, family, conversationId } = await seedBooking();
  const photoUrl = await givenPhoto(ctx, { ownerId: family.id, purpose: 'message' });
  await seedMessage(ctx, { conversationId, sender: family, photoUrl });
  const id = await openDispute(ctx, family.id, { subject: 'booking', subjectId, description: 'Late.' });
  return { id, photoId: getPhotoId(photoUrl) };
}

const seedDisputeParams = async (fixtures) => ({ id: (await seedDisputePhotoParams(fixtures)).id });

async function seedOpenPaymentParams({ world, ctx }) {
  return { id: (await seedUnknownPayment(ctx, world.gateway)).paymentId };
}

async function seedFailedRefundParams({ world, ctx }) {
  const { paymentId } = await seedOwedRefund(ctx, world.gateway);
  return ctx.db
    .selectFrom('refunds')
    .select('id')
    .where('paymentId', '=', paymentId)
    .executeTakeFirstOrThrow();
}

async function seedFailedPayoutParams({ ctx }) {
  const { id } = await seedFailedPayout(ctx);
  return ctx.db.selectFrom('payouts').select('id').where('bookingId', '=', id).executeTakeFirstOrThrow();
}

function createOperatorCase(seedParams, body) {
  return async (fixtures) => ({ owner: fixtures.operator, params: await seedParams(fixtures), body });
}

function createListCase(query) {
  return ({ operator }) => ({ owner: operator, query });
}

function createReviewCase(fields) {
  return async ({ ctx, operator }) => {
    const { id, submissionId } = await givenCaptain(ctx, { verification: 'pending' });
    return { owner: operator, params: { id }, body: { submissionId, ...fields } };
  };
}

export const CONSOLE_CASES = [
  [routes.requestCode, ({ operator: { email, password } }) => ({ body: { email, password } })],
  [
    routes.signIn,
    async ({ ctx, operator: { id, email, password } }) => ({
      body: { email, password, code: await issueCode(ctx, { purpose: 'signIn', to: email, userId: id }) },
    }),
  ],
  [
    routes.signOut,
    async ({ ctx, operator }) => ({ owner: { token: await startOperatorSession(ctx, operator.id) } }),
  ],
  [routes.countWaiting, createListCase()],
  [routes.listAuditEntries, createListCase(SEARCH)],

  [routes.listCaptains, createListCase(QUEUE_SEARCH)],
  [routes.readCaptain, createOperatorCase(seedCaptainParams)],
  [routes.readDocument, createOperatorCase(seedDocumentParams)],
  [routes.verifyCaptain, createReviewCase()],
  [routes.rejectCaptain, createReviewCase({ reason: 'The photo is unreadable.' })],
  [routes.suspendCaptain, createOperatorCase(seedCaptainParams, { reason: 'Under review.' })],
  [routes.reinstateCaptain, createOperatorCase(seedCaptainParams)],

  [routes.listGuides, createListCase(SEARCH)],
  [routes.readGuide, createOperatorCase(() => ({ id: 'CA' }))],
  [routes.publishGuide, createOperatorCase(() => ({ id: 'OH' }), GUIDE)],

  [routes.listProducts, createListCase(SEARCH)],
  [routes.readProduct, createOperatorCase(({ product }) => ({ id: product.id }))],
  [routes.uploadPhoto, async ({ operator }) => ({ owner: operator, photo: await plainJpeg() })],
  [
    routes.createProduct,
    ({ operator, product }) => ({ owner: operator, body: { ...product, id: undefined } }),
  ],
  [
    routes.updateProduct,
    async ({ ctx, operator, product }) => {
      const { id, ...input } = await seedProduct(ctx, { photos: product.photos });
      return { owner: operator, params: { id }, body: { ...input, previousStockCount: input.stockCount } };
    },
  ],

  [routes.listOrders, createListCase(QUEUE_SEARCH)],
  [routes.readOrder, createOperatorCase(seedOrderParams)],
  [routes.shipOrder, createOperatorCase(seedOrderParams, SHIPMENT)],
  [routes.deliverOrder, createOperatorCase(seedShippedOrderParams)],
  [routes.refundOrder, createOperatorCase(seedOrderParams, REFUND)],

  [routes.listBookings, createListCase(QUEUE_SEARCH)],
  [routes.readBooking, createOperatorCase(seedBookingParams)],
  [routes.refundBooking, createOperatorCase(seedBookingParams, NOTED_REFUND)],
  [routes.cancelBooking, createOperatorCase(seedBookingParams, NOTED_REFUND)],

  [routes.listDisputes, createListCase(QUEUE_SEARCH)],
  [routes.readDispute, createOperatorCase(seedDisputeParams)],
  [routes.listMessages, createOperatorCase(seedDisputeParams)],
  [routes.readMessagePhoto, createOperatorCase(seedDisputePhotoParams)],
  [routes.settleDispute, createOperatorCase(seedDisputeParams, { resolution: 'refunded', ...NOTED_REFUND })],

  [routes.listPayments, createListCase(SEARCH)],
  [routes.checkPayment, createOperatorCase(seedOpenPaymentParams)],
  [routes.resolvePayment, createOperatorCase(seedOpenPaymentParams, { outcome: 'notCharged' })],
  [routes.listRefunds, createListCase(SEARCH)],
  [routes.retryRefund, createOperatorCase(seedFailedRefundParams)],
  [routes.confirmRefund, createOperatorCase(seedFailedRefundParams)],
  [routes.listPayouts, createListCase(SEARCH)],
  [routes.checkPayout, createOperatorCase(seedFailedPayoutParams)],
  [routes.resendPayout, createOperatorCase(seedFailedPayoutParams)],
];
