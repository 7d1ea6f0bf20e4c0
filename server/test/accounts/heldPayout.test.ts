import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { expect, test } from 'vitest';
import { givenCaptain } from '../../../dev/given/captains';
import { seedCompletedBooking } from '../../../dev/given/payouts';
import { suspendCaptain } from '../../src/captains/suspension';
import { worldForFile } from '../worldForFile';
import { isTokenValid } from './support';

const world = await worldForFile();

async function suspendAndDelete(captain) {
  await suspendCaptain(world.ctx, { captainId: captain.id, reason: 'Under review' });
  await world.call(captain, accountRoutes.deleteMe);
}

test('a payout held by a suspension blocks deletion', async () => {
  const { captain } = await seedCompletedBooking(world.ctx);
  await expect(suspendAndDelete(captain)).rejects.toMatchObject({ code: 'account_has_held_payout' });
});

test('a suspended captain who is owed nothing can delete the account', async () => {
  const captain = await givenCaptain(world.ctx);
  await suspendAndDelete(captain);
  expect(await isTokenValid(world, captain)).toBe(false);
});
