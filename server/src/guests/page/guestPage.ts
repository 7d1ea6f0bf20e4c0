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
  renderDirections,
  renderGuestItems,
  renderMeetingPoint,
  renderSchedule,
} from './sections';

const PRINTED_LINE_LENGTH = 80;
const PRINT_DENSITIES: { density: PrintDensity; maxLineCount: number }[] = [
  { density: 'regular', maxLineCount: 12 },
  { density: 'compact', maxLineCount: 28 },
  { density: 'dense', maxLineCount: 70 },
];

/** Chooses a print font size at which the free-text fields fit on one sheet. */
function getPrintDensity({ inMemoryOf, meeting, meetingPoint, weather, whatToBring }: Booking): PrintDensity {
  const { directions, parking, stepFreeRoute } = meeting ?? {};
  const lines = [inMemoryOf, meetingPoint, directions, parking, stepFreeRoute, weather?.note, ...whatToBring]
    .join('\n')
    .split(/\n+/);
  const lineCount = lines.reduce((count, line) => count + Math.ceil(line.length / PRINTED_LINE_LENGTH), 0);
  return PRINT_DENSITIES.find(({ maxLineCount }) => lineCount <= maxLineCount)?.density ?? 'densest';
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
      ${renderSchedule(booking, status)} ${meeting && renderMeetingPoint(meeting)} ${renderContacts(booking)}
      ${meeting && renderDirections(meeting, fillPath(guestRoutes.readDockPhoto, { token }))}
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
