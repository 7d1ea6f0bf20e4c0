import { bookingRoutes } from '@eight-bells/contract/bookings/routes';
import { accountRoutes } from '@eight-bells/contract/accounts/routes';
import ICAL from 'ical.js';
import { describe, expect, test } from 'vitest';
import { seedSharedBooking } from '../../../dev/given/guests';
import { seedOffer, seedRequest } from '../../../dev/given/planning';
import { connectSocket } from '../conversations/socketClient';
import { worldForFile } from '../worldForFile';
import { ROUTE_ROWS, seedCase } from './cases';
import { listFields, replaceField } from './fields';
import { createFixtures } from './fixtures';
import { startLeakScanner } from './leakScanner';
import { buildMarkupText, INJECTED_TAG, MEETING_LABELS, seedMarkupBooking } from './markupBooking';

/** Fields that are hashed or used only for a lookup. */
const UNSTORED_PATHS = ['password', 'currentPassword', 'ticks.0.key', 'city'];

const world = await worldForFile();
const { findLeaks: findStoredCopies } = await startLeakScanner(world);
const fixtures = await createFixtures(world);

const listStringFields = (body) =>
  listFields(body).filter(({ path, value }) => typeof value === 'string' && !UNSTORED_PATHS.includes(path));

async function fetchCalendarEvents(guestUrl) {
  const response = await fetch(`${guestUrl}/calendar.ics`);
  return new ICAL.Component(ICAL.parse(await response.text())).getAllSubcomponents('vevent');
}

const bodyRouteRows = ROUTE_ROWS.filter(([, route]) => route.body);

test.each(bodyRouteRows)(
  '%s refuses NUL and a lone surrogate in each string, naming the field',
  async (_title, route) => {
    const { owner, ...input } = await seedCase(fixtures, route);
    for (const { path, value } of listStringFields(input.body)) {
      for (const character of ['\0', '\ud800']) {
        const call = world.call(owner, route, replaceField(input, `body.${path}`, `${value}${character}`));
        await expect(call, path).rejects.toMatchObject({
          status: 400,
          fields: { [path]: expect.any(String) },
        });
      }
    }
  },
);

test('every field that accepts markup stores it verbatim', async () => {
  const expectedTexts = [];
  for (const [title, route] of bodyRouteRows) {
    const { owner, params, body: validBody } = await seedCase(fixtures, route);
    let body = validBody;
    for (const { path } of listStringFields(validBody)) {
      const text = buildMarkupText(`#${expectedTexts.length}#`);
      const candidate = replaceField(body, path, text);
      if (!route.body.safeParse(candidate).success) continue;
      body = candidate;
      // The cardholder's name is sent to the gateway and never stored.
      if (path !== 'card.name') expectedTexts.push(JSON.stringify(text).slice(1, -1));
    }
    expect((await world.send(owner, route, { params, body })).status, title).toBeOneOf([200, 204]);
  }

  const storedCopies = (await findStoredCopies(expectedTexts)).join('\n');
  expect(expectedTexts.length).toBeGreaterThan(50);
  expect(expectedTexts.filter((text) => !storedCopies.includes(text))).toEqual([]);
});

describe('a socket message', () => {
  test('keeps markup and line breaks', async () => {
    const { family, conversationId } = await fixtures.seedRequest();
    const { sendMessage } = await connectSocket(world.url, family);
    const text = `${buildMarkupText('first')}\n${buildMarkupText('second')}`;
    expect(await sendMessage({ conversationId, text })).toMatchObject({ text });
  });

  test.each(['text', 'clientId'])('refuses NUL in %s, naming the field', async (field) => {
    const { family, conversationId } = await fixtures.seedRequest();
    const { sendMessage } = await connectSocket(world.url, family);
    const reply = await sendMessage({ conversationId, text: 'Hello', [field]: 'a\0b' });
    expect(reply.error.fields).toEqual({ [field]: 'control_characters' });
  });
});

describe('markup in a booking', async () => {
  const { family, guestUrl } = await seedMarkupBooking(world.ctx);
  const expectedTexts = ['boat', 'captain', ...MEETING_LABELS].map(buildMarkupText);

  test('is escaped on the guest page', async () => {
    const page = await (await fetch(guestUrl)).text();
    expect(page).toContain(`&#60;${INJECTED_TAG}&#62;`);
    expect(page).not.toContain(`<${INJECTED_TAG}`);
  });

  test('is verbatim in the confirmation e-mail', async () => {
    await world.finishJobs();
    const mail = world.mailbox
      .sentTo(family.email)
      .find(({ subject }) => subject.startsWith('Booking confirmed'));
    for (const text of expectedTexts) expect(mail.text).toContain(text);
  });

  test('is verbatim in the parsed calendar file', async () => {
    const [component] = await fetchCalendarEvents(guestUrl);
    const { summary, description, location } = new ICAL.Event(component);
    for (const text of expectedTexts) expect(summary + description).toContain(text);
    expect(location).toContain(buildMarkupText('address'));
  });
});

test('a line break in a name adds no e-mail header', async () => {
  const request = await seedRequest(world.ctx);
  await world.call(request.captain, accountRoutes.updateMe, {
    body: { name: 'Elena\r\nBcc: other@example.com' },
  });
  await seedOffer(world.ctx, { request });
  await world.finishJobs();

  expect(world.mailbox.sentTo('other@example.com')).toEqual([]);
  expect(world.mailbox.sentTo(request.family.email)).toMatchObject([
    { subject: 'Elena Bcc: other@example.com has sent you an offer' },
  ]);
});

test('line breaks in the directions add no calendar event', async () => {
  const { id, captain, boat, guestUrl } = await seedSharedBooking(world.ctx);
  const directions = 'Left\r\nEND:VEVENT\rBEGIN:VEVENT\nSUMMARY:Injected';
  await world.call(captain, bookingRoutes.updateDetails, {
    params: { id },
    body: { meeting: { ...boat.meeting, directions } },
  });

  const events = await fetchCalendarEvents(guestUrl);
  expect(events).toHaveLength(1);
  expect(new ICAL.Event(events[0]).description).toContain('Left\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:Injected');
});
