import type { ErrorTable } from '../core/errors';

export const accountErrors = {
  code_invalid: [400, 'A code is %{limit} digits.'],
  code_wrong: [400, 'This is not the code that was sent.'],
  code_expired: [400, 'This code no longer works. Ask for a new one.'],
  name_needed: [400, 'This number is new here. Send the same code again with a name.'],
  credentials_wrong: [401, 'The email address or password is not right.'],
  password_wrong: [403, 'This is not the current password.'],
  email_taken: [409, 'Another account has this email address.'],
  phone_taken: [409, 'Another account has this phone number.'],
  phone_needs_code: [409, 'A confirmed phone number is changed only with a code.'],
  password_needs_email: [409, 'Add an email address before setting a password.'],
  account_has_bookings: [409, 'Cancel the upcoming bookings before deleting this account.'],
  account_has_trips: [409, 'Complete or cancel the bookings on your boats before deleting this account.'],
  account_has_held_payout: [409, 'A suspension holds a payout, so this account cannot be deleted yet.'],
  account_has_open_payment: [409, 'A payment is being settled, so this account cannot be deleted yet.'],
  texts_unavailable: [503, 'Codes by text message, and so phone sign-in, are unavailable.'],
  code_not_sent: [503, 'The code could not be sent.'],
} as const satisfies ErrorTable;
