import { accountRoutes as routes } from '@eight-bells/contract/accounts/routes';
import { describe, expect, test } from 'vitest';
import { givenPerson, unusedEmail, unusedPhone } from '../../../dev/given/accounts';
import { alertUser } from '../../src/alerts/alertUser';
import { createTestClient } from '../testClient';
import { worldForFile } from '../worldForFile';
import { PASSWORD, requestCode } from './support';

const world = await worldForFile();
const { listDeliveries } = createTestClient(world);

const updateProfile = (user, body) => world.call(user, routes.updateMe, { body });

async function proveEmail(user, email) {
  const code = await requestCode(world, user, routes.requestEmailCode, { email });
  return world.call(user, routes.proveEmail, { body: { email, code } });
}

async function provePhone(user, phone) {
  const code = await requestCode(world, user, routes.requestPhoneCode, { phone });
  return world.call(user, routes.provePhone, { body: { phone, code } });
}

describe('a profile update', () => {
  test('saves the name', async () => {
    const user = await givenPerson(world.ctx);
    await updateProfile(user, { name: 'Ruth Alder' });
    expect((await world.call(user, routes.me)).name).toBe('Ruth Alder');
  });

  test('rejects captain mode for a user with no captain profile', async () => {
    await expect(
      updateProfile(await givenPerson(world.ctx), { activeMode: 'captain' }),
    ).rejects.toMatchObject({
      code: 'captains_only',
    });
  });

  test('cannot replace a proved phone number', async () => {
    const user = await givenPerson(world.ctx, { phone: unusedPhone() });
    await expect(updateProfile(user, { phone: unusedPhone() })).rejects.toMatchObject({
      code: 'phone_needs_code',
    });
  });
});

describe('an e-mail change', () => {
  test('requires the current password', async () => {
    const user = await givenPerson(world.ctx, { password: PASSWORD });
    await expect(proveEmail(user, unusedEmail())).rejects.toMatchObject({
      fields: { currentPassword: 'required' },
    });
  });

  test('has no effect before the code is submitted', async () => {
    const user = await givenPerson(world.ctx);
    await requestCode(world, user, routes.requestEmailCode, { email: unusedEmail() });
    expect((await world.call(user, routes.me)).email).toBe(user.email);
  });

  test('notifies the previous address', async () => {
    const user = await givenPerson(world.ctx);
    await proveEmail(user, unusedEmail());
    expect(await listDeliveries(user.email)).toMatchObject([{ subject: 'Your email address was changed' }]);
  });
});

describe('accounts never merge', () => {
  test('by e-mail address', async () => {
    const { email } = await givenPerson(world.ctx);
    await expect(proveEmail(await givenPerson(world.ctx), email)).rejects.toMatchObject({
      code: 'email_taken',
    });
  });

  test('by phone number', async () => {
    const { phone } = await givenPerson(world.ctx, { phone: unusedPhone() });
    await expect(provePhone(await givenPerson(world.ctx), phone)).rejects.toMatchObject({
      code: 'phone_taken',
    });
  });
});

test('an unproved phone number does not block its owner', async () => {
  const { phone } = await givenPerson(world.ctx, { phone: unusedPhone(), phoneProved: false });
  expect(await provePhone(await givenPerson(world.ctx), phone)).toMatchObject({ phone, phoneProved: true });
});

describe('an alert', () => {
  async function sendAlert(userOptions) {
    const user = await givenPerson(world.ctx, userOptions);
    await alertUser(world.ctx, user.id, {
      subject: 'Slip 14',
      paragraphs: ['Slip 14'],
      sms: 'Slip 14',
      path: '/a',
    });
    await world.finishJobs();
    return user;
  }

  test('to an unproved address omits its content', async () => {
    const { email } = await sendAlert({ emailProved: false });
    const [{ subject, text }] = world.mailbox.sentTo(email);
    expect(subject + text).not.toContain('Slip 14');
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with phoneProved=%s sends %i text messages', async (phoneProved, expectedCount) => {
    const { phone } = await sendAlert({ email: null, phone: unusedPhone(), phoneProved });
    expect(world.mailbox.sentTo(phone)).toHaveLength(expectedCount);
  });
});
