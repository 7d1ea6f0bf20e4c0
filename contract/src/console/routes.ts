import { z } from 'zod';
import { oneTimeCode } from '../accounts/credentials';
import { defineRoutes, type Route } from '../core/route';
import { id, idParams, pageOf, pageQuery } from '../core/wire';
import { guideCode, guideContent } from '../guides/guide';
import { savedPhoto } from '../photos/photo';
import { shipment } from '../store/order';
import { productInput } from '../store/product';
import { auditEntry } from './audit';
import * as input from './input';
import * as records from './records';

function defineOperatorRoute<const Options extends Partial<Route>>(
  method: Route['method'],
  path: string,
  summary: string,
  options: Options,
) {
  return { method, path: `/console/api${path}`, summary, access: 'operator' as const, ...options };
}

const byId = { params: idParams };
const photo = { params: idParams.extend({ photoId: id }), produces: 'image/jpeg' } as const;
const guideParams = z.object({ id: guideCode });
const paymentParams = z.object({ id: z.string().regex(/^[\w-]{1,64}$/) });
const transferList = { query: input.searchQuery, response: pageOf(records.transfer) };

export const consoleRoutes = defineRoutes({
  requestCode: {
    method: 'POST',
    path: '/console/api/code',
    summary: "Check an operator's password and email a sign-in code",
    access: 'public',
    body: input.operatorCredentials,
  },
  signIn: {
    method: 'POST',
    path: '/console/api/session',
    summary: 'Sign an operator in with the password and the emailed code',
    access: 'public',
    body: input.operatorCredentials.extend({ code: oneTimeCode }),
    response: z.object({ token: z.string(), email: z.string() }),
  },
  signOut: defineOperatorRoute('DELETE', '/session', 'Sign the operator out', {}),
  countWaiting: defineOperatorRoute('GET', '/waiting', 'The length of each queue', {
    response: records.waitingCounts,
  }),

  listCaptains: defineOperatorRoute('GET', '/captains', 'Search captains', {
    query: input.captainsQuery,
    response: pageOf(records.captainSummary),
  }),
  readCaptain: defineOperatorRoute('GET', '/captains/:id', "A captain's papers and boats", {
    params: idParams,
    response: records.captainDetail,
  }),
  readDocument: defineOperatorRoute('GET', '/captains/:id/photos/:photoId', "A captain's document", photo),
  verifyCaptain: defineOperatorRoute('POST', '/captains/:id/verify', 'Verify a submission', {
    params: idParams,
    body: z.object({ submissionId: id }),
  }),
  rejectCaptain: defineOperatorRoute('POST', '/captains/:id/reject', 'Reject a submission', {
    params: idParams,
    body: input.reasonInput.extend({ submissionId: id }),
  }),
  suspendCaptain: defineOperatorRoute('POST', '/captains/:id/suspend', 'Suspend a captain', {
    params: idParams,
    body: input.reasonInput,
  }),
  reinstateCaptain: defineOperatorRoute('POST', '/captains/:id/reinstate', 'End a suspension', byId),

  listGuides: defineOperatorRoute('GET', '/guides', 'Search guides', {
    query: input.searchQuery,
    response: pageOf(records.guideSummary),
  }),
  readGuide: defineOperatorRoute('GET', '/guides/:id', "A guide's editable content", {
    params: guideParams,
    response: records.guideDetail,
  }),
  publishGuide: defineOperatorRoute('PUT', '/guides/:id', 'Publish a guide', {
    params: guideParams,
    body: guideContent,
    response: records.guideDetail,
  }),

  listProducts: defineOperatorRoute('GET', '/products', 'Search products, including hidden ones', {
    query: input.searchQuery,
    response: pageOf(records.productDetail),
  }),
  readProduct: defineOperatorRoute('GET', '/products/:id', 'A product and its stock', {
    params: idParams,
    response: records.productDetail,
  }),
  createProduct: defineOperatorRoute('POST', '/products', 'Add a product', {
    idempotent: true,
    body: productInput,
    response: records.productDetail,
  }),
  updateProduct: defineOperatorRoute('PUT', '/products/:id', 'Edit a product', {
    idempotent: true,
    params: idParams,
    body: productInput.extend({ previousStockCount: productInput.shape.stockCount }),
    response: records.productDetail,
  }),
  uploadPhoto: defineOperatorRoute('POST', '/photos', 'Upload a product photo, in the form field `photo`', {
    upload: true,
    response: savedPhoto,
  }),

  listOrders: defineOperatorRoute('GET', '/orders', 'Search orders', {
    query: input.ordersQuery,
    response: pageOf(records.orderSummary),
  }),
  readOrder: defineOperatorRoute('GET', '/orders/:id', 'An order and its buyer', {
    params: idParams,
    response: records.orderDetail,
  }),
  shipOrder: defineOperatorRoute('POST', '/orders/:id/ship', 'Mark an order shipped', {
    params: idParams,
    body: shipment,
  }),
  deliverOrder: defineOperatorRoute('POST', '/orders/:id/deliver', 'Mark an order delivered', byId),
  refundOrder: defineOperatorRoute('POST', '/orders/:id/refund', 'Refund an order in part or whole', {
    idempotent: true,
    params: idParams,
    body: input.refundInput,
  }),

  listBookings: defineOperatorRoute('GET', '/bookings', 'Search bookings; `waiting` is those at risk', {
    query: input.queueQuery,
    response: pageOf(records.bookingSummary),
  }),
  readBooking: defineOperatorRoute('GET', '/bookings/:id', 'A booking, its parties and its payout', {
    params: idParams,
    response: records.bookingDetail,
  }),
  refundBooking: defineOperatorRoute('POST', '/bookings/:id/refund', 'Refund a booking in part or whole', {
    idempotent: true,
    params: idParams,
    body: input.refundInput.extend(input.noteInput.shape),
  }),
  cancelBooking: defineOperatorRoute('POST', '/bookings/:id/cancel', 'Cancel a confirmed booking', {
    idempotent: true,
    params: idParams,
    body: input.cancellationInput,
  }),

  listDisputes: defineOperatorRoute('GET', '/disputes', 'Search reported problems', {
    query: input.queueQuery,
    response: pageOf(records.disputeSummary),
  }),
  readDispute: defineOperatorRoute('GET', '/disputes/:id', 'A report and its booking or order', {
    params: idParams,
    response: records.disputeDetail,
  }),
  listMessages: defineOperatorRoute('GET', '/disputes/:id/messages', 'Its conversation, newest first', {
    params: idParams,
    query: pageQuery,
    response: pageOf(records.disputeMessage),
  }),
  readMessagePhoto: defineOperatorRoute('GET', '/disputes/:id/photos/:photoId', "A message's photo", photo),
  settleDispute: defineOperatorRoute('POST', '/disputes/:id/settle', 'Refund, cancel or close with a note', {
    idempotent: true,
    params: idParams,
    body: input.settlementInput,
  }),

  listPayments: defineOperatorRoute('GET', '/payments', 'Payments of unknown outcome', transferList),
  checkPayment: defineOperatorRoute('POST', '/payments/:id/check', 'Retrieve a payment from the gateway', {
    params: paymentParams,
  }),
  resolvePayment: defineOperatorRoute('POST', '/payments/:id/resolve', "Record a payment's outcome", {
    params: paymentParams,
    body: z.object({ outcome: z.enum(['charged', 'notCharged']) }),
  }),
  listRefunds: defineOperatorRoute('GET', '/refunds', 'Refunds still owed', transferList),
  retryRefund: defineOperatorRoute('POST', '/refunds/:id/retry', 'Retrieve or send a refund now', byId),
  confirmRefund: defineOperatorRoute('POST', '/refunds/:id/confirm', 'Record a refund paid manually', byId),
  listPayouts: defineOperatorRoute('GET', '/payouts', 'Payouts that failed or need review', transferList),
  checkPayout: defineOperatorRoute('POST', '/payouts/:id/check', 'Retrieve a payout from the gateway', byId),
  resendPayout: defineOperatorRoute('POST', '/payouts/:id/resend', 'Send a failed payout again', byId),

  listAuditEntries: defineOperatorRoute('GET', '/audit', 'Search the audit log, newest first', {
    query: input.searchQuery,
    response: pageOf(auditEntry),
  }),
});
