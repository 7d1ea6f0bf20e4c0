import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { DESCRIPTION_LENGTH } from '@eight-bells/contract/boats/boat';
import { boatRoutes } from '@eight-bells/contract/boats/routes';
import { HIDDEN_CONTACT } from '@eight-bells/contract/planning/hideContactDetails';
import { expect, test } from 'vitest';
import { givenBoat, givenCaptain } from '../../../dev/given/captains';
import { requestCode } from '../accounts/support';
import { worldForFile } from '../worldForFile';

const world = await worldForFile();

const seedBoat = async (description) =>
  givenBoat(world.ctx, { description, captain: await givenCaptain(world.ctx, { phoneProved: false }) });
const changePhone = ({ captain }, phone) => world.call(captain, accountRoutes.updateMe, { body: { phone } });
const readDescription = async ({ id, captain }) =>
  (await world.call(captain, boatRoutes.read, { params: { id } })).description;

test("a number in a listing is hidden once it becomes the captain's", async () => {
  const boat = await seedBoat('Call (619) 555-0188.');
  await changePhone(boat, '+16195550188');
  expect(await readDescription(boat)).toBe(`Call ${HIDDEN_CONTACT}.`);
});

test("an address in a listing is hidden once it becomes the captain's", async () => {
  const email = 'charters@example.com';
  const boat = await seedBoat(`Write to ${email}.`);
  const code = await requestCode(world, boat.captain, accountRoutes.requestEmailCode, { email });
  await world.call(boat.captain, accountRoutes.proveEmail, { body: { email, code } });
  expect(await readDescription(boat)).toBe(`Write to ${HIDDEN_CONTACT}.`);
});

test('an ellipsis replaces a number where the placeholder would exceed the length limit', async () => {
  const padding = 'x'.repeat(DESCRIPTION_LENGTH - 11);
  const boat = await seedBoat(`${padding} 6195550189`);
  await changePhone(boat, '+16195550189');
  expect(await readDescription(boat)).toBe(`${padding} …`);
});
