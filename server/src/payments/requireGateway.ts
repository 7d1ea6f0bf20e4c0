import type { Gateway } from '../adapters/gateway';
import type { Context } from '../core/context';
import { refuse } from '../core/refusal';

export const requireGateway = (ctx: Context): Gateway => ctx.gateway ?? refuse('payments_unavailable');
