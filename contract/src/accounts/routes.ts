import { z } from 'zod';
import { defineRoutes } from '../core/route';
import { role } from '../core/wire';
import { emailAddress, phoneNumber } from '../input/contact';
import { personName } from '../input/text';
import { currentPassword, existingPassword, newPassword, oneTimeCode } from './credentials';
import { signedIn, user } from './user';

export const accountRoutes = defineRoutes({
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account and sign in',
    access: 'public',
    body: z.object({ name: personName, email: emailAddress, password: newPassword }),
    response: signedIn,
  },
  signIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with an email address and password',
    access: 'public',
    body: z.object({ email: emailAddress, password: existingPassword }),
    response: signedIn,
  },
  requestSignInCode: {
    method: 'POST',
    path: '/auth/otp/request',
    summary: 'Text a sign-in code to a US number',
    access: 'public',
    body: z.object({ phone: phoneNumber }),
  },
  signInByCode: {
    method: 'POST',
    path: '/auth/otp/verify',
    summary: 'Sign in with a texted code. A new number also needs a name',
    access: 'public',
    body: z.object({ phone: phoneNumber, code: oneTimeCode, name: personName.optional() }),
    response: signedIn,
  },
  requestResetCode: {
    method: 'POST',
    path: '/auth/reset/request',
    summary: 'Mail a code for choosing a new password, if the address has an account',
    access: 'public',
    body: z.object({ email: emailAddress }),
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset/verify',
    summary: 'Choose a new password with the mailed code, end every other sign-in and sign in',
    access: 'public',
    body: z.object({ email: emailAddress, code: oneTimeCode, password: newPassword }),
    response: signedIn,
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End this sign-in and its sockets',
    access: 'user',
  },

  me: { method: 'GET', path: '/me', summary: 'The signed-in person', access: 'user', response: user },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change the name, mode, alert switches, or a phone number that no code has proved',
    access: 'user',
    body: z
      .object({
        name: personName,
        phone: phoneNumber,
        activeMode: role,
        emailAlerts: z.boolean(),
        textAlerts: z.boolean(),
      })
      .partial(),
    response: user,
  },
  requestEmailCode: {
    method: 'POST',
    path: '/me/email/request',
    summary: 'Mail a code to the present address, or with the current password to a new one',
    access: 'user',
    body: z.object({ email: emailAddress, currentPassword }),
  },
  proveEmail: {
    method: 'POST',
    path: '/me/email/verify',
    summary: "Prove an address by its code and make it the account's",
    access: 'user',
    body: z.object({ email: emailAddress, code: oneTimeCode }),
    response: user,
  },
  requestPhoneCode: {
    method: 'POST',
    path: '/me/phone/request',
    summary: 'Text a code to the present number or a new one',
    access: 'user',
    body: z.object({ phone: phoneNumber }),
  },
  provePhone: {
    method: 'POST',
    path: '/me/phone/verify',
    summary: "Prove a number by its code and make it the account's",
    access: 'user',
    body: z.object({ phone: phoneNumber, code: oneTimeCode }),
    response: user,
  },
  changePassword: {
    method: 'PUT',
    path: '/me/password',
    summary: 'Set or change the password and end every other sign-in',
    access: 'user',
    body: z.object({ currentPassword, password: newPassword }),
    response: user,
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account. Money records, and anything owed, are kept',
    access: 'user',
  },
});
