import { accountRoutes as routes } from '@eight-bells/contract/accounts/routes';
import { givenPerson, unusedEmail, unusedPhone } from '../../../../dev/given/accounts';
import { issueCode } from '../../../src/accounts/codes';

const PASSWORD = 'first test passphrase';
const NEW_PASSWORD = 'second test passphrase';

function createUserCase(buildInput, userOptions = {}) {
  return async ({ ctx }) => {
    const owner = await givenPerson(ctx, userOptions);
    return { owner, ...(await buildInput(owner, ctx)) };
  };
}

export const ACCOUNT_CASES = [
  [routes.signUp, () => ({ body: { name: 'Ruth Okafor', email: unusedEmail(), password: PASSWORD } })],
  [
    routes.signIn,
    async ({ ctx }) => {
      const { email } = await givenPerson(ctx, { password: PASSWORD });
      return { body: { email, password: PASSWORD } };
    },
  ],
  [routes.requestSignInCode, () => ({ body: { phone: unusedPhone() } })],
  [
    routes.signInByCode,
    async ({ ctx }) => {
      const phone = unusedPhone();
      const code = await issueCode(ctx, { purpose: 'signIn', to: phone });
      return { body: { phone, code, name: 'Ruth Okafor' } };
    },
  ],
  [routes.requestResetCode, async ({ ctx }) => ({ body: { email: (await givenPerson(ctx)).email } })],
  [
    routes.resetPassword,
    async ({ ctx }) => {
      const { email } = await givenPerson(ctx);
      const code = await issueCode(ctx, { purpose: 'reset', to: email });
      return { body: { email, code, password: NEW_PASSWORD } };
    },
  ],
  [routes.signOut, createUserCase(() => ({}))],
  [routes.deleteMe, createUserCase(() => ({}))],
  [routes.me, createUserCase(({ email }) => ({ privateValue: email }))],
  [
    routes.updateMe,
    createUserCase(() => ({
      body: { name: 'Ruth', phone: unusedPhone(), activeMode: 'family', emailAlerts: true, textAlerts: true },
    })),
  ],
  [
    routes.requestEmailCode,
    createUserCase(() => ({ body: { email: unusedEmail(), currentPassword: PASSWORD } }), {
      password: PASSWORD,
    }),
  ],
  [
    routes.proveEmail,
    createUserCase(async ({ id, email }, ctx) => ({
      body: { email, code: await issueCode(ctx, { purpose: 'proveEmail', to: email, userId: id }) },
      privateValue: email,
    })),
  ],
  [routes.requestPhoneCode, createUserCase(() => ({ body: { phone: unusedPhone() } }))],
  [
    routes.provePhone,
    createUserCase(async ({ id }, ctx) => {
      const phone = unusedPhone();
      const code = await issueCode(ctx, { purpose: 'provePhone', to: phone, userId: id });
      return { body: { phone, code }, privateValue: phone };
    }),
  ],
  [
    routes.changePassword,
    createUserCase(() => ({ body: { currentPassword: PASSWORD, password: NEW_PASSWORD } }), {
      password: PASSWORD,
    }),
  ],
];
