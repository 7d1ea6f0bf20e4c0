import type { AuditAction } from '@eight-bells/contract/console/audit';
import type { SearchQuery } from '@eight-bells/contract/console/input';
import { consoleRoutes as routes } from '@eight-bells/contract/console/routes';
import { formatDollars } from '@eight-bells/contract/core/money';
import { sql } from 'kysely';
import { selectUserName } from '../accounts/users';
import { serve } from '../core/area';
import type { Context } from '../core/context';
import { mapPage, pageByTime } from '../core/paging';
import { refuse } from '../core/refusal';
import { resolvePayment, syncPayment } from '../payments/syncPayment';
import { confirmManualRefund, syncRefund } from '../payments/syncRefund';
import { retryPayout } from '../payouts/releasePayout';
import { syncPayout } from '../payouts/syncPayout';
import { writeAuditEntry } from './auditLog';
import { QUEUE_CONDITIONS } from './queues';
import { matchUser } from './search';

interface TransferRow {
  id: string;
  userId: string;
  amountCents: number;
  startedAt: Date;
  gatewayId: string;
  gatewayDetail: string;
  needsDecision: boolean;
}

/** Each queue, projected to the same columns. */
const UNSETTLED_TRANSFERS = {
  payments: sql<TransferRow>`(
    select id, user_id, amount_cents, created_at as started_at, id as gateway_id, gateway_detail,
      needs_operator as needs_decision
    from payments where ${QUEUE_CONDITIONS.payments})`,
  refunds: sql<TransferRow>`(
    select refunds.id, user_id, refunds.amount_cents, refunds.created_at as started_at, gateway_id,
      refunds.gateway_detail, refunds.needs_operator as needs_decision
    from refunds join payments on payments.id = payment_id where ${QUEUE_CONDITIONS.refunds})`,
  payouts: sql<TransferRow>`(
    select id, captain_id as user_id, amount_cents, sent_at as started_at, gateway_id, gateway_detail,
      status = 'failed' as needs_decision
    from payouts where ${QUEUE_CONDITIONS.payouts})`,
};

type TransferTable = keyof typeof UNSETTLED_TRANSFERS;

const selectTransfers = (ctx: Context, table: TransferTable) =>
  ctx.db.selectFrom(UNSETTLED_TRANSFERS[table].as('transfers')).selectAll();

async function listTransfers(ctx: Context, table: TransferTable, { q, ...pageQuery }: SearchQuery) {
  let transfers = selectTransfers(ctx, table).select(selectUserName('transfers.userId').as('userName'));
  if (q) {
    const userCondition = await matchUser(ctx, ['transfers.userId'], q);
    transfers = transfers.where((eb) => eb.or([eb('gatewayId', '=', q), userCondition]));
  }
  const page = await pageByTime(
    transfers,
    { time: 'startedAt', id: 'id', direction: 'asc', idType: table === 'payments' ? 'text' : 'uuid' },
    pageQuery,
  );
  return mapPage(page, (row) => ({ ...row, startedAt: row.startedAt.toISOString() }));
}

async function buildAuditEntry(ctx: Context, table: TransferTable, id: string, action: AuditAction) {
  const transfer = await selectTransfers(ctx, table).where('id', '=', id).executeTakeFirst();
  const { userId, amountCents } = transfer ?? refuse('transfer_not_waiting');
  return { action, recordId: id, userId, detail: formatDollars(amountCents) };
}

// These actions call the gateway, which must not happen inside a transaction. A poll is logged before the call,
// and a decision from a callback inside the transaction that stores it.
export const transferHandlers = [
  serve(routes.listPayments, (ctx, { query }) => listTransfers(ctx, 'payments', query)),
  serve(routes.listRefunds, (ctx, { query }) => listTransfers(ctx, 'refunds', query)),
  serve(routes.listPayouts, (ctx, { query }) => listTransfers(ctx, 'payouts', query)),

  serve(routes.checkPayment, async (ctx, { operatorId, params: { id } }) => {
    await writeAuditEntry(ctx, operatorId, await buildAuditEntry(ctx, 'payments', id, 'checkPayment'));
    await syncPayment(ctx, id);
  }),
  serve(routes.retryRefund, async (ctx, { operatorId, params: { id } }) => {
    await writeAuditEntry(ctx, operatorId, await buildAuditEntry(ctx, 'refunds', id, 'retryRefund'));
    await syncRefund(ctx, id);
  }),
  serve(routes.checkPayout, async (ctx, { operatorId, params: { id } }) => {
    await writeAuditEntry(ctx, operatorId, await buildAuditEntry(ctx, 'payouts', id, 'checkPayout'));
    await syncPayout(ctx, id);
  }),

  serve(routes.resolvePayment, async (ctx, { operatorId, params: { id }, body: { outcome } }) => {
    const entry = await buildAuditEntry(ctx, 'payments', id, 'resolvePayment');
    const detail = `${entry.detail} was ${outcome === 'charged' ? 'charged' : 'not charged'}`;
    await resolvePayment(ctx, id, outcome, (tx) => writeAuditEntry(tx, operatorId, { ...entry, detail }));
  }),
  serve(routes.confirmRefund, async (ctx, { operatorId, params: { id } }) => {
    const entry = await buildAuditEntry(ctx, 'refunds', id, 'confirmRefund');
    await confirmManualRefund(ctx, id, (tx) => writeAuditEntry(tx, operatorId, entry));
  }),
  serve(routes.resendPayout, async (ctx, { operatorId, params: { id } }) => {
    const entry = await buildAuditEntry(ctx, 'payouts', id, 'resendPayout');
    await retryPayout(ctx, id, (tx) => writeAuditEntry(tx, operatorId, entry));
  }),
];
