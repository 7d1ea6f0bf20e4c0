import type { Area } from '../core/area';
import { mailOperatorJob } from './alertOperators';
import { syncDueRows } from './polling';
import { syncRefund, syncRefundJob } from './syncRefund';

export const paymentsArea: Area = {
  routes: [],
  jobs: [syncRefundJob, mailOperatorJob],
  sweeps: [{ name: 'sync-refunds', run: (ctx) => syncDueRows(ctx, 'refunds', syncRefund) }],
};
