import type { Context } from '../core/context';

/** Runs inside the transaction of an operator action, so that its audit entry commits with the change. */
export type ChangeHook = (tx: Context) => Promise<unknown>;
