import type { LedgerEntry } from './ledger';
import type { GatewayResponse } from './protocol';

/** `before` or `after` the request changes the ledger. */
type Phase = 'before' | 'after';

/** Alters the handling of one request. */
export interface Fault {
  /** Overrides fields of the new ledger entry, such as `{ status: 'processing' }`. */
  overrides?: Partial<LedgerEntry>;
  /** Closes the connection without a response. */
  disconnect?: Phase;
  /** Returns this response and leaves the ledger unchanged. */
  rejectWith?: GatewayResponse;
  /** Changes the ledger, then returns this response. */
  respondWith?: GatewayResponse;
  onPhase?: (phase: Phase) => Promise<void>;
}

function createDeferred() {
  let resolve = () => {};
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/** A FIFO queue of faults for each operation. Each fault applies to one request. */
export function createFaultQueue<Operation>() {
  let queue: { operation: Operation; fault: Fault }[] = [];

  function injectFault(operation: Operation, fault: Fault): void {
    queue.push({ operation, fault });
  }

  function dequeueFault(operation: Operation): Fault {
    const next = queue.find((item) => item.operation === operation);
    queue = queue.filter((item) => item !== next);
    return next?.fault ?? {};
  }

  function clearFaults(): void {
    queue = [];
  }

  /** Pauses the next `operation` at `pausePhase`. After `resume` it completes, even if its client has exited. */
  function pauseRequest(operation: Operation, pausePhase: Phase) {
    const paused = createDeferred();
    const resumed = createDeferred();
    injectFault(operation, {
      onPhase: async (phase) => {
        if (phase !== pausePhase) return;
        paused.resolve();
        await resumed.promise;
      },
    });
    return { paused: paused.promise, resume: resumed.resolve };
  }

  return { injectFault, dequeueFault, clearFaults, pauseRequest };
}
