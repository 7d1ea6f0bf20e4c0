import { accountRoutes as routes } from '@eight-bells/contract/accounts/routes';
import { DAY_MS } from '@eight-bells/contract/core/time';
import { describe, expect, test } from 'vitest';
import { givenPerson, unusedEmail, unusedPhone } from '../../../dev/given/accounts';
import { PASSWORD_TRIES } from '../../src/accounts/rateLimits';
import { worldForFile } from '../worldForFile';
import {
  buildWrongCode,
  fetchRawResponse,
  isTokenValid,
  NEW_PASSWORD,
  PASSWORD,
  requestCode,
} from './support';

const world = await worldForFile();

const seedUser = (options = {}) => givenPerson(world.ctx, { password: PASSWORD, ...options });
const signIn = (email, password) => world.call(null, routes.signIn, { body: { email, password } });
const signUp = (overrides = {}) =>
  world.call(null, routes.signUp, {
    body: { name: 'Ruth Okafor', email: unusedEmail(), password: PASSWORD, ...overrides },
  });

async function resetPassword(email) {
  const code = await requestCode(world, null, routes.requestResetCode, { email });
  return world.call(null, routes.resetPassword, { body: { email, code, password: NEW_PASSWORD } });
}

describe('sign-up', () => {
  test('returns a valid token for a family account with an unproved address', async () => {
    const session = await signUp();
    expect(await world.call(session, routes.me)).toMatchObject({
      roles: ['family'],
      activeMode: 'family',
      emailProved: false,
    });
  });

  test('normalizes the address', async () => {
    const { user } = await signUp({ email: ' Hanako@Example.COM ' });
    expect(user.email).toBe('hanako@example.com');
  });

  test('keeps a name in any script, without its extra spaces', async () => {
    const { user } = await signUp({ name: '  山田  花子 ' });
    expect(user.name).toBe('山田 花子');
  });

  test('names each invalid field', async () => {
    await expect(signUp({ name: ' ', email: 'ruth@', password: 'short' })).rejects.toMatchObject({
      fields: { name: 'required', email: 'email_invalid', password: 'too_short:8' },
    });
  });

  test('creates one account from concurrent calls with the same address', async () => {
    const email = unusedEmail();
    const results = await Promise.allSettled([signUp({ email }), signUp({ email })]);
    expect(results.map(({ reason }) => reason?.code ?? 'created').sort()).toEqual(['created', 'email_taken']);
  });
});

describe('sign-in', () => {
  test('ignores letter case and spaces in the address', async () => {
    const { id, email } = await seedUser();
    expect((await signIn(` ${email.toUpperCase()} `, PASSWORD)).user.id).toBe(id);
  });

  test('responds identically to a wrong password and an unknown address', async () => {
    const { email } = await seedUser();
    const known = await fetchRawResponse(world, routes.signIn, { email, password: 'wrong' });
    expect(known.status).toBe(401);
    expect(await fetchRawResponse(world, routes.signIn, { email: unusedEmail(), password: 'wrong' })).toEqual(
      known,
    );
  });

  test('is rate-limited per address', async () => {
    const { email } = await seedUser();
    await Promise.allSettled(Array.from({ length: PASSWORD_TRIES.tries }, () => signIn(email, 'wrong')));
    await expect(signIn(email, PASSWORD)).rejects.toMatchObject({ status: 429, code: 'rate_limited' });
  });
});

describe('a token', () => {
  test('is revoked by sign-out, which leaves other devices signed in', async () => {
    const user = await seedUser();
    const otherDevice = await signIn(user.email, PASSWORD);
    await world.call(user, routes.signOut);
    expect([await isTokenValid(world, user), await isTokenValid(world, otherDevice)]).toEqual([false, true]);
  });

  test('is renewed by use', async () => {
    const user = await seedUser();
    world.clock.advance(179 * DAY_MS);
    await world.call(user, routes.me);
    world.clock.advance(179 * DAY_MS);
    expect(await isTokenValid(world, user)).toBe(true);
  });

  test('expires 180 days after its last use', async () => {
    const user = await seedUser();
    world.clock.advance(180 * DAY_MS + 1000);
    expect(await isTokenValid(world, user)).toBe(false);
  });
});

describe('password reset', () => {
  test('replaces the password', async () => {
    const { id, email } = await seedUser();
    await resetPassword(email);
    await expect(signIn(email, PASSWORD)).rejects.toMatchObject({ code: 'credentials_wrong' });
    expect((await signIn(email, NEW_PASSWORD)).user.id).toBe(id);
  });

  test('revokes every other token', async () => {
    const user = await seedUser();
    const session = await resetPassword(user.email);
    expect([await isTokenValid(world, user), await isTokenValid(world, session)]).toEqual([false, true]);
  });

  test('detaches a phone number that was added before the address was proved', async () => {
    const { email } = await seedUser({ emailProved: false, phone: unusedPhone() });
    const { user } = await resetPassword(email);
    expect(user).toMatchObject({ emailProved: true, phone: null, phoneProved: false });
  });

  test('responds identically to requests for a known and an unknown address', async () => {
    const { email } = await seedUser();
    expect(await fetchRawResponse(world, routes.requestResetCode, { email: unusedEmail() })).toEqual(
      await fetchRawResponse(world, routes.requestResetCode, { email }),
    );
  });

  test('responds identically to a wrong code for a known and an unknown address', async () => {
    const [{ email: knownEmail }, unknownEmail] = [await seedUser(), unusedEmail()];
    await world.call(null, routes.requestResetCode, { body: { email: unknownEmail } });
    const code = buildWrongCode(
      await requestCode(world, null, routes.requestResetCode, { email: knownEmail }),
    );
    const submitCode = (email) =>
      fetchRawResponse(world, routes.resetPassword, { email, code, password: NEW_PASSWORD });
    expect(await submitCode(unknownEmail)).toEqual(await submitCode(knownEmail));
  });

  test('sends no mail to an unknown address', async () => {
    const email = unusedEmail();
    await world.call(null, routes.requestResetCode, { body: { email } });
    await world.finishJobs();
    expect(world.mailbox.sentTo(email)).toEqual([]);
  });
});

describe('password change', () => {
  const changePassword = (user, currentPassword) =>
    world.call(user, routes.changePassword, { body: { currentPassword, password: NEW_PASSWORD } });

  test('requires the current password', async () => {
    await expect(changePassword(await seedUser(), 'wrong')).rejects.toMatchObject({
      fields: { currentPassword: 'password_wrong' },
    });
  });

  test("revokes every token except the caller's", async () => {
    const user = await seedUser();
    const otherDevice = await signIn(user.email, PASSWORD);
    await changePassword(user, PASSWORD);
    expect([await isTokenValid(world, user), await isTokenValid(world, otherDevice)]).toEqual([true, false]);
  });
});
