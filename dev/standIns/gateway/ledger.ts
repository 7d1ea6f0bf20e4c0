import { appendFileSync, readFileSync } from 'node:fs';

export interface LedgerEntry {
  kind: 'payment' | 'refund' | 'payout' | 'customer' | 'account';
  id: string;
  status: string;
  amount: number;
  /** The payment of a refund, the customer of an account, or the account of a payout. */
  parentId?: string;
  errorCode?: string;
  errorMessage?: string;
  /** When a `processing` payment becomes `succeeded`, in epoch milliseconds on the system clock. */
  succeedsAtMs?: number;
}

/** The stand-in's state, persisted as append-only JSON lines at `filePath`. It stores no card or bank number. */
export function openLedger(filePath: string) {
  const lines = readFileSync(filePath, { encoding: 'utf8', flag: 'a+' }).split('\n').filter(Boolean);
  const entries = new Map(
    lines.map((line) => JSON.parse(line) as LedgerEntry).map((entry) => [entry.id, entry]),
  );
  const listEntries = (kind: LedgerEntry['kind']) =>
    [...entries.values()].filter((entry) => entry.kind === kind);

  return {
    listEntries,
    getEntry: (id: string) => entries.get(id),
    saveEntry: (entry: LedgerEntry): LedgerEntry => {
      appendFileSync(filePath, `${JSON.stringify(entry)}\n`);
      entries.set(entry.id, entry);
      return entry;
    },
    sumRefunds: (paymentId: string, statuses: string[]): number =>
      listEntries('refund')
        .filter(({ parentId, status }) => parentId === paymentId && statuses.includes(status))
        .reduce((sum, { amount }) => sum + amount, 0),
  };
}

export type Ledger = ReturnType<typeof openLedger>;
