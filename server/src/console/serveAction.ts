import type { Route } from '@eight-bells/contract/core/route';
import type { Call, RouteHandler } from '../core/area';
import type { Context } from '../core/context';
import { type NewAuditEntry, runAuditedAction } from './auditLog';

type ActionCall<R extends Route> = Call<R> & { operatorId: string; params: { id: string } };

/** Serves a route that changes the record `params.id` and has an empty response. See `runAuditedAction`. */
export function serveAction<R extends Route & { access: 'operator' }>(
  route: R,
  action: (tx: Context, call: ActionCall<R>) => Promise<NewAuditEntry>,
): RouteHandler {
  return {
    route,
    answer: async (ctx, call: ActionCall<R>) => {
      await runAuditedAction(ctx, call, async (tx) => ({
        ...(await action(tx, call)),
        recordId: call.params.id,
      }));
    },
  };
}
