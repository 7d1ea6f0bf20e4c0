import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import { problem } from '../core/problem';
import { typed } from './text';

// +1 also covers Canada and much of the Caribbean, where we send no texts.
const US_REGIONS = new Set(['US', 'PR', 'VI', 'GU', 'AS', 'MP']);

export const emailAddress = typed((text) => {
  const address = text.replace(/\s/g, '').toLowerCase();
  return z.regexes.email.test(address) ? address : undefined;
}, problem('email_invalid'));

/** A US number however it is punctuated, cleaned to E.164. */
export const phoneNumber = typed((text): string | undefined => {
  const phone = parsePhoneNumberFromString(text, 'US');
  return phone?.isValid() && US_REGIONS.has(phone.country ?? '') ? phone.number : undefined;
}, problem('phone_invalid'));

/** "(619) 555-0123" from E.164. */
export const formatPhone = (e164: string): string => e164.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
