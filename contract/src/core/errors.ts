/** An HTTP status and the API's own sentence. `%{limit}` stands for the limit that was passed. */
export type ErrorTable = Record<string, readonly [status: number, message: string]>;

export const coreErrors = {
  invalid: [400, 'This is not valid.'],
  required: [400, 'This is required.'],
  too_long: [400, 'Use at most %{limit} characters.'],
  too_short: [400, 'Use at least %{limit} characters.'],
  too_high: [400, 'The most allowed is %{limit}.'],
  too_low: [400, 'The least allowed is %{limit}.'],
  too_many: [400, 'Give at most %{limit}.'],
  not_whole_number: [400, 'Give a whole number.'],
  control_characters: [400, 'Control characters are not allowed.'],
  email_invalid: [400, 'This is not an email address.'],
  phone_invalid: [400, 'Give a US phone number with its area code.'],
  state_invalid: [400, 'Give the name or code of a US state or territory.'],
  zip_invalid: [400, 'Give a ZIP code of 5 or 9 digits.'],
  amount_invalid: [400, 'Write the amount like 1,250 or 1250.00.'],
  malformed_request: [400, 'The request could not be read. Check its URL, Content-Type and body syntax.'],
  signed_out: [401, 'Sign in to continue.'],
  captains_only: [403, 'Only captains can do this.'],
  not_found: [404, 'Nothing was found here.'],
  idempotency_key_reused: [409, 'This Idempotency-Key was already used for a different call.'],
  body_too_large: [413, 'The request is larger than %{limit} KB.'],
  rate_limited: [429, 'Too many tries. Wait %{limit} minutes.'],
  server_fault: [500, 'The server could not finish this.'],
  database_unavailable: [503, 'The database is not answering.'],
} as const satisfies ErrorTable;
