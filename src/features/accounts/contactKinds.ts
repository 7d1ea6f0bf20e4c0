import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import { formatPhone } from '@eight-bells/contract/input/contact';
import { runtime } from '../../services/runtime';

/** What differs between proving an e-mail address and proving a phone number. */
export const CONTACT_KINDS = {
  email: {
    icon: 'mail-outline',
    screen: 'ProfileEmail',
    sendLabel: 'accounts.code.mailMe',
    format: (email: string) => email,
    requestCode: (email: string) => runtime().api.call(accountRoutes.requestEmailCode, { body: { email } }),
    prove: (email: string, code: string) =>
      runtime().api.call(accountRoutes.proveEmail, { body: { email, code } }),
  },
  phone: {
    icon: 'smartphone',
    screen: 'ProfilePhone',
    sendLabel: 'accounts.code.textMe',
    format: formatPhone,
    requestCode: (phone: string) => runtime().api.call(accountRoutes.requestPhoneCode, { body: { phone } }),
    prove: (phone: string, code: string) =>
      runtime().api.call(accountRoutes.provePhone, { body: { phone, code } }),
  },
} as const;

export type ContactKind = keyof typeof CONTACT_KINDS;
