import type { RateLimit } from '../core/throttle';

// Many people can share one network address, so its limits are loose.
export const CALLS_PER_NETWORK: RateLimit = { name: 'sign-in-calls', tries: 600, minutes: 10 };
export const CODES_PER_NETWORK: RateLimit = { name: 'codes-asked', tries: 300, minutes: 60 };

export const PASSWORD_TRIES: RateLimit = { name: 'password-tries', tries: 20, minutes: 15 };

// Each new code brings five more guesses, so these two bound guessing as well as nuisance.
export const CODES_PER_HOUR: RateLimit = { name: 'codes-hourly', tries: 8, minutes: 60 };
export const CODES_PER_DAY: RateLimit = { name: 'codes-daily', tries: 20, minutes: 24 * 60 };
