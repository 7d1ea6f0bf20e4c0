import type { Booking } from '@eight-bells/contract/bookings/booking';
import { fillPath } from '@eight-bells/contract/core/route';
import { formatMoment } from '@eight-bells/contract/core/time';
import { guestRoutes } from '@eight-bells/contract/guests/routes';
import { formatTripTitle, getTripStatus, isClosedToGuests } from '@eight-bells/contract/guests/tripSummary';
import { buildGuestItems } from '../../checklist/buildItems';
import type { Context } from '../../core/context';
import { instantIn, zoneLabelAt } from '../../core/harborTime';
import { html } from '../../core/html';
import { buildGuestUrl, type GuestLink } from '../guestLinks';
import { renderClosedPage } from './closedPage';
import { type PrintDensity, renderDocument } from './document';
import {
  renderCalendarLinks,
  renderContacts,
  renderGuestItems,
  renderMeetingPoint,
  renderSchedule,
} from './sections';

const PRINTED_LINE_LENGTH = 80;
const MAX_REGULAR_LINES = 14;
const MAX_COMPACT_LINES = 38;

/** Chooses a print font size at which the free-text fields fit on one sheet. */
function getPrintDensity({ inMemoryOf, meeting, weather, whatToBring }: Booking): PrintDensity {
  const { address, directions, parking, stepFreeRoute } = meeting ?? {};
  const lines = [inMemoryOf, address, directions, parking, stepFreeRoute, weather?.note, ...whatToBring]
    .join('\n')
    .split(/\n+/);
  const lineCount = lines.reduce((count, line) => count + Math.ceil(line.length / PRINTED_LINE_LENGTH), 0);
  if (lineCount <= MAX_REGULAR_LINES) return 'regular';
  return lineCount <= MAX_COMPACT_LINES ? 'compact' : 'dense';
}

export async function renderGuestPage(ctx: Context, { token, booking }: GuestLink): Promise<string> {
  const now = ctx.clock.now();
  const status = getTripStatus(booking, now);
  if (isClosedToGuests(status)) return renderClosedPage(status);

  const { boat, inMemoryOf, meeting, timeZone } = booking;
  const tripTitle = formatTripTitle(booking);
  const harbor = `${boat.departureName}, ${boat.city}, ${boat.state}`;
  const renderedAt = formatMoment(instantIn(now, timeZone), zoneLabelAt(now, timeZone));
  const calendarUrl = ctx.addresses.server + fillPath(guestRoutes.readCalendarFeed, { token });
  const isUpcoming = status !== 'completed';

  return renderDocument({
    title: inMemoryOf ? `In memory of ${inMemoryOf}` : tripTitle,
    subtitle: inMemoryOf ? `${tripTitle}, from ${harbor}` : harbor,
    printDensity: getPrintDensity(booking),
    content: html`
      ${renderSchedule(booking, status)}
      ${meeting && renderMeetingPoint(meeting, fillPath(guestRoutes.readDockPhoto, { token }))}
      ${renderContacts(booking)}
      ${isUpcoming && [renderGuestItems(await buildGuestItems(ctx, booking)), renderCalendarLinks(calendarUrl)]}
      <small>
        Shared by ${booking.family.name}. Current as of ${renderedAt}.
        <span class="screen-only"
          >Signal can be weak at the dock, so print this page before you go. It fits on one sheet.</span
        >
        <span class="print-only">Check for changes before you leave: ${buildGuestUrl(ctx, token)}</span>
      </small>
    `,
  });
}
