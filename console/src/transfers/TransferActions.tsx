import type { Transfer } from '@eight-bells/contract/console/records';
import { consoleRoutes } from '@eight-bells/contract/console/routes';
import { formatDollars } from '@eight-bells/contract/core/money';
import ContentCopy from '@mui/icons-material/ContentCopy';
import { Button } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { RadioButtonGroupInput, useNotify, useRefresh } from 'react-admin';
import { useAction, useApi } from '../api/hooks';
import { ActionDialog, EMPTY_SCHEMA } from '../ui/ActionDialog';
import { buildChoices } from '../ui/format';

export interface TransferProps {
  transfer: Transfer;
}

export type PollRoute = (typeof consoleRoutes)['checkPayment' | 'retryRefund' | 'checkPayout'];

export function PollButton({ transfer, route, label }: TransferProps & { route: PollRoute; label: string }) {
  const api = useApi();
  const notify = useNotify();
  const refresh = useRefresh();
  const { mutate, isPending } = useMutation({
    mutationFn: () => api.callApi(route, { params: { id: transfer.id } }),
    onSuccess: () => notify('The gateway was asked. Anything still listed has not settled.'),
    onError: (error) => notify(error.message, { type: 'error' }),
    onSettled: refresh,
  });
  return (
    <Button variant="outlined" loading={isPending} onClick={() => mutate()}>
      {label}
    </Button>
  );
}

function CopyReferenceButton({ transfer }: TransferProps) {
  const { mutate, isSuccess, isError } = useMutation({
    mutationFn: () => navigator.clipboard.writeText(transfer.gatewayId),
  });
  if (isError) return <p>Gateway reference: {transfer.gatewayId}</p>;
  return (
    <Button variant="outlined" startIcon={<ContentCopy />} onClick={() => mutate()} sx={{ mb: 2 }}>
      {isSuccess ? 'Copied' : 'Copy the gateway’s reference'}
    </Button>
  );
}

const OUTCOME_CHOICES = buildChoices({
  charged: 'The card was charged',
  notCharged: 'The card was not charged',
});

export function ResolvePaymentDialog({ transfer }: TransferProps) {
  const resolvePayment = useAction(consoleRoutes.resolvePayment);
  return (
    <ActionDialog
      label="Record outcome"
      title={`Was ${transfer.userName} charged ${formatDollars(transfer.amountCents)}?`}
      description="Find the payment in the card processor’s own records first. A charge completes the booking or order if it still can, and is otherwise refunded."
      successMessage="The outcome is recorded."
      schema={consoleRoutes.resolvePayment.body}
      onSubmit={(body) => resolvePayment({ params: { id: transfer.id }, body })}
    >
      <CopyReferenceButton transfer={transfer} />
      <RadioButtonGroupInput source="outcome" label="Outcome" choices={OUTCOME_CHOICES} row={false} />
    </ActionDialog>
  );
}

export function ConfirmRefundDialog({ transfer }: TransferProps) {
  const confirmRefund = useAction(consoleRoutes.confirmRefund);
  return (
    <ActionDialog
      label="Record as paid"
      title={`Has ${transfer.userName} been paid ${formatDollars(transfer.amountCents)}?`}
      description="Do this only after paying the refund another way, such as from the processor’s dashboard or by check. Eight Bells then stops trying."
      successMessage="The refund is recorded as paid."
      schema={EMPTY_SCHEMA}
      onSubmit={() => confirmRefund({ params: { id: transfer.id } })}
    >
      <CopyReferenceButton transfer={transfer} />
    </ActionDialog>
  );
}

export function ResendPayoutDialog({ transfer }: TransferProps) {
  const resendPayout = useAction(consoleRoutes.resendPayout);
  return (
    <ActionDialog
      label="Send again"
      title={`Send ${formatDollars(transfer.amountCents)} to ${transfer.userName} again?`}
      description="A failed payout may still have arrived, so check with the payout provider first. It goes to the captain’s current bank account, less any refund made since."
      successMessage="The payout will be sent again."
      schema={EMPTY_SCHEMA}
      onSubmit={() => resendPayout({ params: { id: transfer.id } })}
    >
      <CopyReferenceButton transfer={transfer} />
    </ActionDialog>
  );
}
