import { givenPerson, unusedPhone } from '../../../dev/given/accounts';
import { givenBoat, givenCaptain, HARBORS } from '../../../dev/given/captains';
import { seedMessage } from '../../../dev/given/conversations';
import { seedSharedBooking } from '../../../dev/given/guests';
import { setBackupContact } from '../../src/bookings/contacts';
import { postWeather } from '../../src/bookings/postWeather';

export const INJECTED_TAG = 'xss';
export const MEETING_LABELS = [
  'address',
  'dock',
  'slip',
  'directions',
  'parking',
  'gateCode',
  'stepFreeRoute',
];

/** Syntax of spreadsheets, SQL, HTML, iCalendar, `String.replace` and i18n-js. With a label, it fits a 40-character field. */
export const buildMarkupText = (label) => `='"><${INJECTED_TAG}>&lt;,\\n$&%{name}${label}`;

const buildMarkupFields = (...names) =>
  Object.fromEntries(names.map((name) => [name, buildMarkupText(name)]));

/** Creates a shared booking in which each free-text field holds `buildMarkupText(label)`. */
export async function seedMarkupBooking(ctx) {
  const { lat, lng } = HARBORS.sanDiego;
  const family = await givenPerson(ctx, { name: buildMarkupText('family') });
  const boat = await givenBoat(ctx, {
    captain: await givenCaptain(ctx, { name: buildMarkupText('captain') }),
    name: buildMarkupText('boat'),
    ...buildMarkupFields('description', 'departureName', 'seating'),
    prices: [{ label: buildMarkupText('price'), amountCents: 90_000, unit: 'flat' }],
    meeting: { lat, lng, ...buildMarkupFields(...MEETING_LABELS) },
    whatToBring: [buildMarkupText('whatToBring')],
  });
  const requestFields = buildMarkupFields('wishes', 'inMemoryOf', 'mobilityNeeds', 'inclusions');
  const booking = await seedSharedBooking(ctx, { family, boat, ...requestFields });
  await setBackupContact(ctx, booking.id, { name: buildMarkupText('backup'), phone: unusedPhone() });
  await postWeather(ctx, booking.id, { status: 'watching', note: buildMarkupText('weather') });
  await seedMessage(ctx, {
    conversationId: booking.conversationId,
    sender: family,
    text: buildMarkupText('message'),
  });
  return booking;
}
