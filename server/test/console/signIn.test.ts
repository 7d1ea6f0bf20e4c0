import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { consoleRoutes as routes } from '@eight-bells/contract/console/routes';
import { HOUR_MS } from '@eight-bells/contract/core/time';
import { expect, test } from 'vitest';
import { givenPerson, unusedEmail } from '../../../dev/given/accounts';
import { seedOperator } from '../../../dev/given/console';
import { readLatestCode } from '../../../dev/standIns/readLatestCode';
import { runOperatorCommand } from '../../../dev/world/operatorCommand';
import { PASSWORD_TRIES } from '../../src/accounts/rateLimits';
import { addOperator, removeOperator } from '../../src/console/operators';
import { worldForFile } from '../worldForFile';

const world = await worldForFile();

async function requestCode({ email, password }) {
  await world.call(null, routes.requestCode, { body: { email, password } });
  return readLatestCode(world.mailbox, email);
}
const signIn = ({ email, password }, code) =>
  world.call(null, routes.signIn, { body: { email, password, code } });
const getStatus = async (session) => (await world.send(session, routes.countWaiting)).status;

test('an operator added by the command signs in with the password and the e-mailed code', async () => {
  const credentials = { email: unusedEmail(), password: 'a long calm harbor' };
  await runOperatorCommand(
    world.databaseUrl,
    ['add', credentials.email.toUpperCase()],
    `${credentials.password}\n`,
  );
  expect(await getStatus(await signIn(credentials, await requestCode(credentials)))).toBe(200);
});

test('the command rejects a password passed as an argument', async () => {
  await expect(
    runOperatorCommand(world.databaseUrl, ['add', unusedEmail(), 'a long calm harbor']),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Usage:'),
  });
});

test('the command rejects a short password', async () => {
  await expect(runOperatorCommand(world.databaseUrl, ['add', unusedEmail()], 'short')).rejects.toMatchObject({
    stderr: expect.stringContaining('8 to 200 characters'),
  });
});

test('adding an existing operator fails', async () => {
  await expect(addOperator(world.ctx, await seedOperator(world.ctx))).rejects.toThrow('already exists');
});

test('an unknown address and a wrong password get identical responses', async () => {
  const operator = await seedOperator(world.ctx);
  const [unknown, known] = await Promise.all(
    [unusedEmail(), operator.email].map((email) =>
      world.send(null, routes.requestCode, { body: { email, password: 'wrong' } }),
    ),
  );
  expect([unknown.status, known.status]).toEqual([401, 401]);
  expect(await unknown.text()).toBe(await known.text());
});

test('the password without the right code is refused', async () => {
  const operator = await seedOperator(world.ctx);
  const wrongCode = (await requestCode(operator)) === '000000' ? '111111' : '000000';
  await expect(signIn(operator, wrongCode)).rejects.toMatchObject({ code: 'code_wrong' });
});

test('the code without the right password is refused', async () => {
  const operator = await seedOperator(world.ctx);
  const code = await requestCode(operator);
  await expect(signIn({ ...operator, password: 'wrong' }, code)).rejects.toMatchObject({
    code: 'credentials_wrong',
  });
});

test('a code is accepted once', async () => {
  const operator = await seedOperator(world.ctx);
  const code = await requestCode(operator);
  await signIn(operator, code);
  await expect(signIn(operator, code)).rejects.toMatchObject({ code: 'code_expired' });
});

test('password attempts are rate-limited', async () => {
  const operator = await seedOperator(world.ctx);
  for (let attempt = 0; attempt < PASSWORD_TRIES.tries; attempt++) {
    await world.send(null, routes.requestCode, { body: { email: operator.email, password: 'wrong' } });
  }
  await expect(requestCode(operator)).rejects.toMatchObject({ code: 'rate_limited' });
});

test("an app token opens no console route, even for an operator's address", async () => {
  const user = await givenPerson(world.ctx, { email: (await seedOperator(world.ctx)).email });
  const { requestCode: _requestCode, signIn: _signIn, ...protectedRoutes } = routes;
  for (const route of Object.values(protectedRoutes))
    expect((await world.send(user, route)).status, route.path).toBe(401);
});

test('a console token is not an app token', async () => {
  expect((await world.send(await seedOperator(world.ctx), accountRoutes.me)).status).toBe(401);
});

test('signing out revokes the token', async () => {
  const operator = await seedOperator(world.ctx);
  await world.call(operator, routes.signOut);
  expect(await getStatus(operator)).toBe(401);
});

test('removing an operator revokes their token', async () => {
  const operator = await seedOperator(world.ctx);
  await removeOperator(world.ctx, operator.email);
  expect(await getStatus(operator)).toBe(401);
});

test('a session expires after 12 hours', async () => {
  const operator = await seedOperator(world.ctx);
  world.clock.advance(12 * HOUR_MS);
  expect(await getStatus(operator)).toBe(401);
});
