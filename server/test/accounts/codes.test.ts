import { accountRoutes as routes } from '@eight-bells/contract/accounts/routes';
import { MINUTE_MS } from '@eight-bells/contract/core/time';
import { describe, expect, onTestFinished, test } from 'vitest';
import { givenPerson, unusedEmail, unusedPhone } from '../../../dev/given/accounts';
import { CODES_PER_HOUR } from '../../src/accounts/rateLimits';
import { requestSignInCode } from '../../src/accounts/signIn';
import { dumpDatabase } from '../dumpDatabase';
import { worldForFile } from '../worldForFile';
import { buildWrongCode, fetchRawResponse, PASSWORD, requestCode } from './support';

const world = await worldForFile();

async function seedSignInCode(phone = unusedPhone()) {
  return { phone, code: await requestCode(world, null, routes.requestSignInCode, { phone }) };
}

const submitCode = (body) =>
  world.call(null, routes.signInByCode, { body: { name: 'Ruth Okafor', ...body } });

async function submitWrongCodes({ phone, code }, count) {
  await Promise.allSettled(
    Array.from({ length: count }, () => submitCode({ phone, code: buildWrongCode(code) })),
  );
}

describe('phone sign-in', () => {
  test('opens the account that proved the number', async () => {
    const { id, phone } = await givenPerson(world.ctx, { phone: unusedPhone() });
    expect((await submitCode(await seedSignInCode(phone))).user.id).toBe(id);
  });

  test('does not open an account that holds the number unproved', async () => {
    const { id, phone } = await givenPerson(world.ctx, { phone: unusedPhone(), phoneProved: false });
    expect((await submitCode(await seedSignInCode(phone))).user.id).not.toBe(id);
  });

  test('asks a new number for a name without consuming the code', async () => {
    const credentials = await seedSignInCode();
    await expect(submitCode({ ...credentials, name: undefined })).rejects.toMatchObject({
      code: 'name_needed',
    });
    expect((await submitCode(credentials)).user).toMatchObject({ name: 'Ruth Okafor', phoneProved: true });
  });

  test.each([
    ['(619) 555-0123', '+16195550123'],
    ['+1 619.555.0124', '+16195550124'],
  ])('sends the code for %s to %s', async (phone, expectedRecipient) => {
    await world.call(null, routes.requestSignInCode, { body: { phone } });
    expect(world.mailbox.sentTo(expectedRecipient)).toHaveLength(1);
  });

  test.each(['+44 20 7946 0958', '+1 416 555 0123', '+1 876 555 0123'])(
    'rejects non-US number %s',
    async (phone) => {
      await expect(seedSignInCode(phone)).rejects.toMatchObject({ fields: { phone: 'phone_invalid' } });
    },
  );

  test('responds identically to a wrong code for a known and an unknown number', async () => {
    const knownUser = await givenPerson(world.ctx, { phone: unusedPhone() });
    const submitWrongCode = ({ phone, code }) =>
      fetchRawResponse(world, routes.signInByCode, { phone, code: buildWrongCode(code) });
    expect(await submitWrongCode(await seedSignInCode())).toEqual(
      await submitWrongCode(await seedSignInCode(knownUser.phone)),
    );
  });

  test('reports an SMS outage', async () => {
    world.mailbox.outages.sms = true;
    onTestFinished(() => void (world.mailbox.outages.sms = false));
    await expect(seedSignInCode()).rejects.toMatchObject({ status: 503, code: 'code_not_sent' });
  });

  test('is unavailable on a server with no SMS sender', async () => {
    await expect(requestSignInCode({ ...world.ctx, sms: null }, unusedPhone())).rejects.toMatchObject({
      code: 'texts_unavailable',
    });
  });
});

describe('a one-time code', () => {
  test('is accepted once among concurrent calls', async () => {
    const credentials = await seedSignInCode();
    const results = await Promise.allSettled([submitCode(credentials), submitCode(credentials)]);
    expect(results.map(({ reason }) => reason?.code ?? 'accepted').sort()).toEqual([
      'accepted',
      'code_expired',
    ]);
  });

  test('expires after 10 minutes', async () => {
    const credentials = await seedSignInCode();
    world.clock.advance(10 * MINUTE_MS);
    await expect(submitCode(credentials)).rejects.toMatchObject({ code: 'code_expired' });
  });

  test('is accepted on the fifth attempt', async () => {
    const credentials = await seedSignInCode();
    await submitWrongCodes(credentials, 4);
    await expect(submitCode(credentials)).resolves.toHaveProperty('token');
  });

  test('is rejected on the sixth attempt', async () => {
    const credentials = await seedSignInCode();
    await submitWrongCodes(credentials, 5);
    await expect(submitCode(credentials)).rejects.toMatchObject({ code: 'code_expired' });
  });

  test('is rejected for another purpose', async () => {
    const phone = unusedPhone();
    const code = await requestCode(world, await givenPerson(world.ctx), routes.requestPhoneCode, { phone });
    await expect(submitCode({ phone, code })).rejects.toMatchObject({ code: 'code_expired' });
  });

  test.each([
    ['sign-in', routes.requestSignInCode, { phone: unusedPhone() }],
    ['password reset', routes.requestResetCode, { email: unusedEmail() }],
  ])('for %s is rate-limited per recipient', async (_purpose, route, body) => {
    await Promise.all(Array.from({ length: CODES_PER_HOUR.tries }, () => world.call(null, route, { body })));
    await expect(world.call(null, route, { body })).rejects.toMatchObject({ status: 429 });
  });
});

test('no password, code or token appears in the logs, the tables or the job queue', async () => {
  // Jobs are deleted on completion, so a trigger copies each payload into a table that the dump includes.
  await world.ctx.pool.query(`
    create table job_payloads (payload json);
    create function copy_job_payload() returns trigger language plpgsql as
      'begin insert into public.job_payloads values (new.payload); return new; end';
    create trigger copy_job_payload after insert on graphile_worker._private_jobs
      for each row execute function copy_job_payload()`);
  const email = unusedEmail();
  const session = await world.call(null, routes.signUp, {
    body: { name: 'Ruth', email, password: PASSWORD },
  });
  const codes = [
    await requestCode(world, null, routes.requestResetCode, { email }),
    await requestCode(world, session, routes.requestEmailCode, { email }),
    (await seedSignInCode()).code,
  ];

  const storedText = (await dumpDatabase(world.ctx)) + world.logLines.join('');
  expect(storedText).toContain(`"email":"${email}"`);
  expect(storedText).not.toContain(PASSWORD);
  expect(storedText).not.toContain(session.token);
  expect(storedText).not.toMatch(new RegExp(`\\b(${codes.join('|')})\\b`));
});
