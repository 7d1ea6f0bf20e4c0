import type { Logger } from 'pino';
import type { Gateway } from '../gateway';
import { createChargeMethods } from './charges';
import { createClient, type HyperswitchAccount } from './client';
import { createPayoutMethods } from './payouts';
import { createRefundMethods } from './refunds';

/** Implements `Gateway` with API v1 of a self-hosted Hyperswitch, release 1.126. */
export function createHyperswitchGateway(account: HyperswitchAccount, log: Logger): Gateway {
  const client = createClient(account, log);
  return { ...createChargeMethods(client), ...createRefundMethods(client), ...createPayoutMethods(client) };
}
