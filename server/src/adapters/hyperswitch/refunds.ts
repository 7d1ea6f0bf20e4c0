import type { GatewayResult, Transfer } from '../gateway';
import { type Client, parseRecord, resolvePostError, type StatusMap } from './client';

const STATUS_MAP: StatusMap = { succeeded: 'succeeded', pending: 'pending', failed: 'failed' };

export function createRefundMethods(client: Client) {
  async function getRefund(id: string): Promise<GatewayResult> {
    const { record, error } = await client.getRecord(`/refunds/${id}`);
    return error ?? parseRecord(record, STATUS_MAP);
  }

  async function createRefund({ id, amountCents }: Transfer, paymentId: string): Promise<GatewayResult> {
    const { record, error } = await client.postRecord('/refunds', {
      payment_id: paymentId,
      refund_id: id,
      amount: amountCents,
      refund_type: 'instant',
    });
    // Hyperswitch validates the amount before the id, so a duplicate can fail with IR_13 instead of HE_01.
    return record ? parseRecord(record, STATUS_MAP) : resolvePostError(error, await getRefund(id));
  }

  return { createRefund, getRefund };
}
