import { CODE_MINUTES } from '@eight-bells/contract/accounts/credentials';
import { formatPhone } from '@eight-bells/contract/input/contact';
import type { Mail } from '../adapters/smtpMailer';
import type { Alert } from '../alerts/alertUser';
import type { Job } from '../core/jobs';
import type { CodeUse } from './codes';

const PURPOSES: Record<CodeUse['purpose'], string> = {
  signIn: 'sign in',
  reset: 'choose a new password',
  proveEmail: 'confirm your email address',
  provePhone: 'confirm your phone number',
};

export const codeText = ({ purpose }: CodeUse, code: string): string =>
  `${code} is your Eight Bells code to ${PURPOSES[purpose]}. It works for ${CODE_MINUTES} minutes. Do not share it with anyone.`;

export const codeMail = (use: CodeUse, code: string): Mail => ({
  to: use.to,
  subject: `Your code to ${PURPOSES[use.purpose]}`,
  text: `${codeText(use, code)}\n\nIf you did not ask for it, you can ignore this email.\n\nEight Bells`,
});

const accountAlert = (subject: string, ...paragraphs: string[]): Alert => ({
  subject,
  paragraphs,
  path: '/profile',
  essential: true,
});

export const PASSWORD_CHANGED = accountAlert(
  'Your password was changed',
  'Your Eight Bells password was changed, and your other devices were signed out.',
  'If this was not you, choose “Forgot your password?” on the sign-in screen.',
);

export const PHONE_NEEDS_PROOF = accountAlert(
  'Please confirm your phone number again',
  'A phone number was added to your account before this email address was confirmed. To keep the account yours alone, that number no longer signs in or gets text messages.',
  'If it is yours, you can confirm it again in Profile.',
);

export const phoneProved = (phone: string): Alert =>
  accountAlert(
    'A phone number was added to your account',
    `${formatPhone(phone)} can now be used to sign in to your Eight Bells account.`,
    'If this was not you, change your password and your phone number in Profile.',
  );

export const mailFormerAddress: Job<{ to: string }> = {
  name: 'mail-former-address',
  service: 'mail',
  run: ({ mailer }, { to }) =>
    mailer.send({
      to,
      subject: 'Your email address was changed',
      text: 'Your Eight Bells account now uses a different email address.\n\nIf this was not you, please write to Eight Bells support.\n\nEight Bells',
    }),
};
