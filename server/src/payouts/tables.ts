import type { PostalAddress } from '@eight-bells/contract/input/address';
import type { Generated, JSONColumnType } from 'kysely';
import type { GatewayColumns } from '../payments/tables';

export interface PayoutsTables {
  payoutAccounts: {
    captainId: string;
    payoutAccountId: string;
    holderName: string;
    lastFour: string;
    address: JSONColumnType<PostalAddress>;
  };
  payouts: GatewayColumns & {
    id: Generated<string>;
    captainId: string;
    bookingId: string;
    amountCents: number;
    feeCents: number;
    status: Generated<'pending' | 'paid' | 'failed'>;
    gatewayId: string | null;
    retryCount: Generated<number>;
    lastFour: string | null;
    startTime: Date;
    releaseAt: Date | null;
    sentAt: Date | null;
    paidAt: Date | null;
  };
}
