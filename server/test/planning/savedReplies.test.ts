import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { planningRoutes } from '@eight-bells/contract/planning/routes';
import { MAX_SAVED_REPLIES } from '@eight-bells/contract/planning/savedReply';
import { expect, test } from 'vitest';
import { givenCaptain } from '../../../dev/given/captains';
import { listSavedReplies } from '../../src/planning/savedReplies';
import { worldForFile } from '../worldForFile';

const world = await worldForFile();

const saveReply = (captain, text) => world.call(captain, planningRoutes.saveReply, { body: { text } });
const removeReply = (captain, { id }) => world.call(captain, planningRoutes.removeReply, { params: { id } });
const listReplies = async (captain) => (await world.call(captain, planningRoutes.savedReplies)).items;

test('the same text is saved once', async () => {
  const captain = await givenCaptain(world.ctx);
  await saveReply(captain, 'At sea until five.');
  await saveReply(captain, ' At sea until five. ');
  expect(await listReplies(captain)).toMatchObject([{ text: 'At sea until five.' }]);
});

test('a captain can remove a reply', async () => {
  const captain = await givenCaptain(world.ctx);
  await removeReply(captain, await saveReply(captain, 'Hello'));
  expect(await listReplies(captain)).toEqual([]);
});

test("removing another captain's reply returns 404", async () => {
  const reply = await saveReply(await givenCaptain(world.ctx), 'Hello');
  await expect(removeReply(await givenCaptain(world.ctx), reply)).rejects.toMatchObject({ status: 404 });
});

test('a reply above the limit is rejected', async () => {
  const captain = await givenCaptain(world.ctx);
  for (let index = 0; index < MAX_SAVED_REPLIES; index++) await saveReply(captain, `Reply ${index}`);
  await expect(saveReply(captain, 'One more')).rejects.toMatchObject({
    code: 'too_many_replies',
    limit: '20',
  });
});

test('account deletion removes saved replies', async () => {
  const captain = await givenCaptain(world.ctx);
  await saveReply(captain, 'Hello');
  await world.call(captain, accountRoutes.deleteMe, {});
  expect(await listSavedReplies(world.ctx, captain.id)).toEqual([]);
});
