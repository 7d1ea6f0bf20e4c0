import { formatDollars } from '@eight-bells/contract/core/money';
import { centsBetween, typedDollars } from '@eight-bells/contract/input/amount';
import { StringInput } from './SchemaForm';

export const buildAmountSchema = (minCents: number, refundableCents: number) =>
  typedDollars.pipe(centsBetween(minCents, refundableCents));

export function formatRefunded({
  refundCents,
  refundOwedCents,
}: {
  refundCents: number;
  refundOwedCents: number;
}) {
  if (refundCents === 0) return null;
  return (
    formatDollars(refundCents) +
    (refundOwedCents > 0 ? ` (${formatDollars(refundOwedCents)} is on its way)` : '')
  );
}

export function RefundAmountInput({ refundableCents }: { refundableCents: number }) {
  return (
    <StringInput
      source="amountCents"
      label="Amount to refund"
      helperText={`Up to ${formatDollars(refundableCents)}`}
      autoComplete="off"
      slotProps={{ htmlInput: { inputMode: 'decimal' } }}
    />
  );
}

export function NoteInput({ helperText }: { helperText: string }) {
  return <StringInput source="note" label="Note" helperText={helperText} multiline minRows={3} />;
}
