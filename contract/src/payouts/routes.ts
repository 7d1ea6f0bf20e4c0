import { defineRoutes } from '../core/route';
import { pageOf } from '../core/wire';
import { payoutAccount, payoutAccountInput } from './account';
import { payout, payoutListQuery, payoutSummary } from './payout';

export const payoutRoutes = defineRoutes({
  listPayouts: {
    method: 'GET',
    path: '/captain/payouts',
    summary: "The captain's upcoming or past payouts",
    access: 'captain',
    query: payoutListQuery,
    response: pageOf(payout),
  },
  readSummary: {
    method: 'GET',
    path: '/captain/payouts/summary',
    summary: "The captain's balance and payout account",
    access: 'captain',
    response: payoutSummary,
  },
  saveAccount: {
    method: 'PUT',
    path: '/captain/payouts/account',
    summary: 'Set or replace the bank account that payouts go to',
    access: 'captain',
    body: payoutAccountInput,
    response: payoutAccount,
  },
});
