import { payoutRoutes } from '@eight-bells/contract/payouts/routes';
import { type Area, serve } from '../core/area';
import { syncDueRows } from '../payments/polling';
import { savePayoutAccount } from './payoutAccount';
import { listPayouts, readSummary } from './readPayouts';
import { releaseDuePayouts, syncPayoutJob } from './releasePayout';
import { syncPayout } from './syncPayout';

export const payoutsArea: Area = {
  routes: [
    serve(payoutRoutes.listPayouts, (ctx, { viewer, query }) => listPayouts(ctx, viewer.userId, query)),
    serve(payoutRoutes.readSummary, (ctx, { viewer }) => readSummary(ctx, viewer.userId)),
    serve(payoutRoutes.saveAccount, (ctx, { viewer, body }) => savePayoutAccount(ctx, viewer.userId, body)),
  ],
  jobs: [syncPayoutJob],
  sweeps: [
    { name: 'release-payouts', run: releaseDuePayouts },
    { name: 'sync-payouts', run: (ctx) => syncDueRows(ctx, 'payouts', syncPayout) },
  ],
};
