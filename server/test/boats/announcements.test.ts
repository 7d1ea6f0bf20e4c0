import { expect, test } from 'vitest';
import { seedOffer } from '../../../dev/given/planning';
import { setBoatActive } from '../../src/boats/ownBoats';
import { suspendCaptain } from '../../src/captains/suspension';
import { connectSocket } from '../conversations/socketClient';
import { worldForFile } from '../worldForFile';

const { ctx, url } = await worldForFile();

test.each([
  ['deactivating a boat', ({ captain, boat }) => setBoatActive(ctx, captain.id, boat.id, false)],
  ['suspending a captain', ({ captain }) => suspendCaptain(ctx, { captainId: captain.id, reason: 'Report' })],
])('%s is announced to a family with an open offer', async (_name, unlistBoat) => {
  const offer = await seedOffer(ctx);
  const { getBroadcasts } = await connectSocket(url, offer.family);
  await unlistBoat(offer);
  await expect.poll(() => getBroadcasts('changed')).toEqual([{ paths: ['/requests', '/offers'] }]);
});
