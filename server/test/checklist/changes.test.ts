import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { getItemKey } from '@eight-bells/contract/checklist/itemKey';
import { checklistRoutes } from '@eight-bells/contract/checklist/routes';
import { MINUTE_MS } from '@eight-bells/contract/core/time';
import { expect, test } from 'vitest';
import { givenPerson } from '../../../dev/given/accounts';
import { seedBooking } from '../../../dev/given/payments';
import { worldForFile } from '../worldForFile';

const SHOES_KEY = 'standard:shoes';

const world = await worldForFile();

const getTimestamp = (offsetMinutes) =>
  new Date(world.clock.now().getTime() + offsetMinutes * MINUTE_MS).toISOString();
const buildTick = (checked, offsetMinutes = 0, key = SHOES_KEY) => ({
  key,
  checked,
  changedAt: getTimestamp(offsetMinutes),
});
const buildItem = (text, changes = {}) => ({
  text,
  part: 'day',
  removed: false,
  changedAt: getTimestamp(0),
  ...changes,
});

const getCheckedTexts = ({ items }) => items.filter(({ checked }) => checked).map(({ text }) => text);
const getFamilyTexts = ({ items }) =>
  items.filter(({ source }) => source === 'family').map(({ text }) => text);

async function seedChecklist() {
  const booking = await seedBooking(world.ctx);
  const params = { id: booking.id };
  return {
    booking,
    readChecklist: (caller = booking.family) => world.call(caller, checklistRoutes.readChecklist, { params }),
    sendChanges: (body, caller = booking.family) =>
      world.call(caller, checklistRoutes.updateChecklist, { params, body }),
    cancelBooking: () => world.call(booking.family, bookingRoutes.cancelBooking, { params, body: {} }),
  };
}

test('a tick is stored', async () => {
  const { readChecklist, sendChanges } = await seedChecklist();
  await sendChanges({ ticks: [buildTick(true)] });
  expect(getCheckedTexts(await readChecklist())).toEqual(['Flat shoes']);
});

test('an older tick that arrives late does not replace a newer one', async () => {
  const { sendChanges } = await seedChecklist();
  await sendChanges({ ticks: [buildTick(true, -1)] });
  expect(getCheckedTexts(await sendChanges({ ticks: [buildTick(false, -60)] }))).toEqual(['Flat shoes']);
});

test('the latest of several ticks for one item in a batch wins', async () => {
  const { sendChanges } = await seedChecklist();
  const ticks = [buildTick(false, -3), buildTick(true, -1), buildTick(false, -2)];
  expect(getCheckedTexts(await sendChanges({ ticks }))).toEqual(['Flat shoes']);
});

test('a tick from a fast clock does not block later changes', async () => {
  const { sendChanges } = await seedChecklist();
  await sendChanges({ ticks: [buildTick(false, 600)] });
  expect(getCheckedTexts(await sendChanges({ ticks: [buildTick(true)] }))).toEqual(['Flat shoes']);
});

test('a tick for an unknown key does not block the rest of its batch', async () => {
  const { sendChanges } = await seedChecklist();
  const ticks = [buildTick(true, 0, 'text:removed\u0000'), buildTick(true)];
  expect(getCheckedTexts(await sendChanges({ ticks }))).toEqual(['Flat shoes']);
});

test('an item can be added and ticked in one batch', async () => {
  const { sendChanges } = await seedChecklist();
  const body = { items: [buildItem('Dad’s cap')], ticks: [buildTick(true, 0, getItemKey('Dad’s cap'))] };
  expect(getCheckedTexts(await sendChanges(body))).toEqual(['Dad’s cap']);
});

test('the same item added concurrently on two devices is listed once', async () => {
  const { readChecklist, sendChanges } = await seedChecklist();
  await Promise.all(['Dad’s cap', " dad's  CAP."].map((text) => sendChanges({ items: [buildItem(text)] })));
  expect(getFamilyTexts(await readChecklist())).toHaveLength(1);
});

test('a delayed retry of an addition does not restore a removed item', async () => {
  const { sendChanges } = await seedChecklist();
  const items = ['A poem', 'A flag'].map((text) => buildItem(text, { changedAt: getTimestamp(-5) }));
  await sendChanges({ items });
  await sendChanges({ items: [buildItem('A poem', { removed: true })] });
  expect(getFamilyTexts(await sendChanges({ items }))).toEqual(['A flag']);
});

test('the 51st item is refused with the limit', async () => {
  const { sendChanges } = await seedChecklist();
  const items = Array.from({ length: 51 }, (_, index) => buildItem(`Item ${index}`));
  await sendChanges({ items: items.slice(0, 25) });
  await sendChanges({ items: items.slice(25, 50) });
  await expect(sendChanges({ items: items.slice(50) })).rejects.toMatchObject({
    code: 'checklist_full',
    limit: '50',
  });
});

test('only the family can read or change the checklist', async () => {
  const { booking, readChecklist, sendChanges } = await seedChecklist();
  for (const caller of [booking.captain, await givenPerson(world.ctx)]) {
    await expect(readChecklist(caller)).rejects.toMatchObject({ status: 404 });
    await expect(sendChanges({ ticks: [buildTick(true)] }, caller)).rejects.toMatchObject({ status: 404 });
  }
});

test('a cancelled booking has no checklist', async () => {
  const { readChecklist, cancelBooking } = await seedChecklist();
  await cancelBooking();
  await expect(readChecklist()).rejects.toMatchObject({ status: 404 });
});

test("deleting the family's account deletes its items and ticks", async () => {
  const { booking, sendChanges, cancelBooking } = await seedChecklist();
  await sendChanges({ items: [buildItem('A poem')], ticks: [buildTick(true)] });
  await cancelBooking();
  await world.call(booking.family, accountRoutes.deleteMe);
  for (const table of ['checklistItems', 'checklistTicks']) {
    expect(
      await world.ctx.db.selectFrom(table).selectAll().where('bookingId', '=', booking.id).execute(),
    ).toEqual([]);
  }
});
