import { DAY_MS } from '@eight-bells/contract/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { givenPerson, unusedPhone } from '../../../dev/given/accounts';
import { givenBoat, givenCaptain } from '../../../dev/given/captains';
import { seedPayoutAccount } from '../../../dev/given/payouts';
import { Refused } from '../../../dev/world/apiCaller';
import { Refusal } from '../../src/core/refusal';
import { worldForFile } from '../worldForFile';
import { commandArbitrary, COMMANDS, settleGatewayEntries } from './ledgerCommands';

const SEED = Number(process.env.LEDGER_SEED ?? 8);
const RUN_COUNT = Number(process.env.LEDGER_RUNS ?? 6);

const world = await worldForFile({ now: '2030-01-07T18:00:00Z' });

async function getRecordedTotals() {
  const { rows } = await world.ctx.pool.query(`select
    (select coalesce(sum(amount_cents), 0) from payments where status in ('paid', 'returned')) as charged,
    (select coalesce(sum(amount_cents), 0) from refunds) as refunds,
    (select coalesce(sum(fee_cents), 0) from payouts) as fees,
    (select coalesce(sum(amount_cents), 0) from payouts) as payouts,
    (select coalesce(sum(refunds.amount_cents), 0) from refunds join bookings using (payment_id)
      join payouts on booking_id = bookings.id where refunds.created_at > sent_at) as "refundsAfterPayout"`);
  return rows[0];
}

async function expectBalancedLedger() {
  const { charged, refunds, fees, payouts, refundsAfterPayout } = await getRecordedTotals();
  // A refund after payout is the platform's cost, so it is deducted from the fees.
  expect(charged).toBe(refunds + (fees - refundsAfterPayout) + payouts);
}

async function expectRecordsToMatchGateway() {
  for (const [kind, status, query] of [
    ['payment', 'succeeded', "select id, amount_cents from payments where status <> 'failed'"],
    ['refund', 'succeeded', 'select gateway_id as id, amount_cents from refunds'],
    ['payout', 'success', "select gateway_id as id, amount_cents from payouts where status = 'paid'"],
  ]) {
    const { rows } = await world.ctx.pool.query(query);
    const entries = world.gateway.ledger.listEntries(kind).filter((entry) => entry.status === status);
    expect(new Map(rows.map((row) => [row.id, row.amount_cents]))).toEqual(
      new Map(entries.map((entry) => [entry.id, entry.amount])),
    );
  }
}

async function seedScenario() {
  // Without email addresses no time is spent on SMTP.
  const family = await givenPerson(world.ctx, { email: null, phone: unusedPhone() });
  const captain = await givenCaptain(world.ctx, { email: null });
  await seedPayoutAccount(world.ctx, captain.id);
  return { world, family, boat: await givenBoat(world.ctx, { captain }), offers: [] };
}

async function runCommand(scenario, { name, args, faults }) {
  for (const [operation, fault] of Object.entries(faults)) world.gateway.injectFault(operation, fault);
  try {
    await COMMANDS[name](scenario, args);
  } catch (error) {
    const isExpected = (error instanceof Refusal || error instanceof Refused) && error.status !== 500;
    if (!isExpected) throw error;
  }
  await world.finishJobs();
  world.gateway.clearFaults();
}

async function settleEverything() {
  settleGatewayEntries(world, true);
  // A missing charge needs two sweeps to fail, and the longest refund retry delay is 3 days.
  for (let sweepCount = 0; sweepCount < 2; sweepCount++) {
    world.clock.advance(3 * DAY_MS);
    await world.runSweeps();
  }
}

test(
  "charges equal refunds plus fees plus payouts, and our records equal the gateway's",
  { timeout: RUN_COUNT * 30_000 },
  async () => {
    const property = fc.asyncProperty(
      fc.array(commandArbitrary, { minLength: 40, maxLength: 40 }),
      async (commands) => {
        const scenario = await seedScenario();
        for (const command of commands) {
          await runCommand(scenario, command);
          await expectBalancedLedger();
        }
        await settleEverything();
        await expectBalancedLedger();
        await expectRecordsToMatchGateway();
      },
    );
    // Runs share one database, so a failure cannot be shrunk.
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true });

    for (const kind of ['payment', 'refund', 'payout']) {
      expect(world.gateway.ledger.listEntries(kind).length, `generated ${kind} count`).toBeGreaterThan(10);
    }
  },
);
