import { noteInput } from '@eight-bells/contract/console/input';
import type { DisputeDetail } from '@eight-bells/contract/console/records';
import { consoleRoutes } from '@eight-bells/contract/console/routes';
import type { DisputeResolution } from '@eight-bells/contract/disputes/dispute';
import { RadioButtonGroupInput } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useAction } from '../api/hooks';
import { describeRefundEffect } from '../bookings/BookingSections';
import { ActionDialog } from '../ui/ActionDialog';
import { buildChoices } from '../ui/format';
import { buildAmountSchema, NoteInput, RefundAmountInput } from '../ui/RefundFields';

function buildSchema(refundableCents: number) {
  return z.discriminatedUnion('resolution', [
    noteInput.extend({ resolution: z.literal('noted') }),
    noteInput.extend({
      resolution: z.literal('refunded'),
      amountCents: buildAmountSchema(1, refundableCents),
    }),
    noteInput.extend({
      resolution: z.literal('cancelled'),
      amountCents: buildAmountSchema(0, refundableCents),
    }),
  ]);
}

function SettlementAmountInput({ refundableCents }: { refundableCents: number }) {
  const resolution = useWatch<{ resolution: DisputeResolution }>({ name: 'resolution' });
  return resolution === 'noted' ? null : <RefundAmountInput refundableCents={refundableCents} />;
}

export function SettleDialog({ dispute: { id, booking, order } }: { dispute: DisputeDetail }) {
  const settleDispute = useAction(consoleRoutes.settleDispute);
  const previousRefundCents = (booking ?? order)?.refundCents ?? 0;
  const refundableCents = (booking?.amountCents ?? order?.totalCents ?? 0) - previousRefundCents;
  const choices = buildChoices({
    noted: 'Close with a note',
    ...(refundableCents > 0 && { refunded: 'Refund part or all' }),
    ...(booking?.status === 'confirmed' && { cancelled: 'Cancel the booking' }),
  });
  return (
    <ActionDialog
      isPrimary
      label="Settle"
      submitLabel="Settle and close"
      title="Settle this dispute"
      description={`This cannot be undone. ${booking ? describeRefundEffect(booking) : ''}`}
      successMessage="The dispute is settled."
      schema={buildSchema(refundableCents)}
      defaultValues={{ resolution: 'noted' }}
      onSubmit={(values) =>
        settleDispute({
          params: { id },
          body: values.resolution === 'noted' ? values : { ...values, previousRefundCents },
        })
      }
    >
      {choices.length > 1 && (
        <RadioButtonGroupInput
          source="resolution"
          label="Outcome"
          choices={choices}
          row={false}
          helperText={false}
          sx={{ mb: 2 }}
        />
      )}
      <SettlementAmountInput refundableCents={refundableCents} />
      <NoteInput
        helperText={
          booking ? 'The family and the captain read this.' : 'The person who reported it reads this.'
        }
      />
    </ActionDialog>
  );
}
