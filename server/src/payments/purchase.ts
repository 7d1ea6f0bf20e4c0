import type { Context } from '../core/context';

/** What a payment buys. Every method runs inside the transaction that changes the payment's status. */
export interface Purchase {
  /** Acquires the locks that must be held before the payment's row lock. */
  acquireLocks: (tx: Context) => Promise<unknown>;
  /** Delivers the purchase. Returns false if it is no longer available, and the charge is then refunded. */
  fulfill: (tx: Context) => Promise<boolean>;
  /** Releases what checkout reserved. Called at most once: on a failure, a refund, or after `HOLD_MINUTES`. */
  releaseHold: (tx: Context) => Promise<void>;
  /** The app screen that alerts about the payment link to. */
  screenPath: string;
}
