import { findPhoneNumbersInText } from 'libphonenumber-js/min';
import LinkifyIt from 'linkify-it';

export interface TextSegment {
  text: string;
  url?: string;
}

// Leaves http, https and mailto, so a message cannot link into this app or another.
const linkify = new LinkifyIt().add('ftp:', null).add('//', null);

/** Splits `text` at web addresses, email addresses and US phone numbers. The segments concatenate to `text`. */
export function splitLinks(text: string): TextSegment[] {
  const links = [
    ...(linkify.match(text) ?? []).map(({ index, lastIndex, url }) => ({
      start: index,
      end: lastIndex,
      url,
    })),
    ...findPhoneNumbersInText(text, 'US').map(({ startsAt, endsAt, number }) => ({
      start: startsAt,
      end: endsAt,
      url: number.getURI(),
    })),
  ].sort((a, b) => a.start - b.start);

  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end, url } of links) {
    // Skips a phone number inside a web address.
    if (start < offset) continue;
    segments.push({ text: text.slice(offset, start) }, { text: text.slice(start, end), url });
    offset = end;
  }
  return [...segments, { text: text.slice(offset) }];
}
