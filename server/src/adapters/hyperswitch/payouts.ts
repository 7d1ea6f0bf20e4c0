import type { Gateway, GatewayResult, Payee, Transfer } from '../gateway';
import { type Client, type GatewayRecord, parseRecord, resolvePostError, type StatusMap } from './client';

const STATUS_MAP: StatusMap = {
  success: 'succeeded',
  pending: 'pending',
  initiated: 'pending',
  requires_fulfillment: 'pending',
  failed: 'failed',
  cancelled: 'failed',
  expired: 'failed',
  ineligible: 'failed',
  reversed: 'failed',
};

const CUSTOMER_EXISTS_CODE = 'IR_12';
const INVALID_VALUE_CODE = 'IR_06';

const getCustomerId = (captainId: string) => `captain_${captainId}`;

function buildBillingAddress({ holderName, address: { line1, line2, city, state, zip } }: Payee) {
  const [, firstName = holderName, lastName = holderName] = /^(.+) (\S+)$/.exec(holderName) ?? [];
  return {
    first_name: firstName,
    last_name: lastName,
    line1,
    line2: line2 || undefined,
    city,
    state,
    zip,
    country: 'US',
  };
}

export function createPayoutMethods(client: Client) {
  const storeBankAccount: Gateway['storeBankAccount'] = async (account) => {
    const customerId = getCustomerId(account.captainId);
    const customer = await client.postRecord('/customers', {
      customer_id: customerId,
      name: account.holderName,
    });
    if (customer.error && customer.error.detail !== CUSTOMER_EXISTS_CODE) return 'unavailable';

    const { record, error } = await client.postRecord('/payment_methods', {
      customer_id: customerId,
      payment_method: 'bank_transfer',
      payment_method_type: 'ach',
      bank_transfer_data: {
        payout_method_type: 'ach',
        bank_routing_number: account.routingNumber,
        bank_account_number: account.accountNumber,
        bank_country_code: 'US',
        account_holder_name: account.holderName,
      },
    });
    if (record?.payment_method_id) return { id: record.payment_method_id };
    return error?.detail === INVALID_VALUE_CODE ? 'invalid' : 'unavailable';
  };

  async function resolvePayout(id: string, record: GatewayRecord): Promise<GatewayResult> {
    if (record.status !== 'requires_fulfillment') return parseRecord(record, STATUS_MAP);
    const fulfilled = await client.postRecord(`/payouts/${id}/fulfill`, { payout_id: id });
    return parseRecord(fulfilled.record ?? record, STATUS_MAP);
  }

  async function getPayout(id: string): Promise<GatewayResult> {
    const { record, error } = await client.getRecord(`/payouts/${id}`);
    return error ?? resolvePayout(id, record);
  }

  async function createPayout({ id, amountCents }: Transfer, payee: Payee): Promise<GatewayResult> {
    const { record, error } = await client.postRecord('/payouts/create', {
      payout_id: id,
      profile_id: client.profileId,
      amount: amountCents,
      currency: 'USD',
      payout_type: 'bank',
      payout_method_id: payee.payoutAccountId,
      customer: { id: getCustomerId(payee.captainId) },
      entity_type: 'Individual',
      confirm: true,
      auto_fulfill: true,
      billing: { address: buildBillingAddress(payee) },
    });
    return record ? resolvePayout(id, record) : resolvePostError(error, await getPayout(id));
  }

  return { storeBankAccount, createPayout, getPayout };
}
