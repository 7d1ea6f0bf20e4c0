import type { MeetingPoint } from '@eight-bells/contract/boats/meetingPoint';
import type { Booking } from '@eight-bells/contract/bookings/booking';
import {
  formatChangedFields,
  formatCoordinates,
  formatDockAndSlip,
} from '@eight-bells/contract/bookings/format';
import type { ChecklistItem } from '@eight-bells/contract/checklist/checklist';
import { formatDay, formatMoment, formatTime } from '@eight-bells/contract/core/time';
import type { TripStatus } from '@eight-bells/contract/guests/tripSummary';
import { formatPhone } from '@eight-bells/contract/input/contact';
import { html, type Markup } from '../../core/html';

type OpenStatus = Exclude<TripStatus, 'cancelled' | 'expired'>;

const ICON_PATHS = {
  success: 'M12 2a10 10 0 1 0 0 20 10 10 0 0 0 0-20M7.5 12.5l3 3 6-7',
  caution: 'M12 3 2 21h20zM12 10v4.5M12 17.5v.5',
};

const STATUS_PANELS: Record<OpenStatus, { tone: keyof typeof ICON_PATHS; title: string }> = {
  confirmed: { tone: 'success', title: 'The trip is confirmed' },
  goingAhead: { tone: 'success', title: 'The trip is going ahead' },
  watching: { tone: 'caution', title: 'The captain is watching the weather' },
  postponed: { tone: 'caution', title: 'The trip is postponed' },
  completed: { tone: 'success', title: 'The trip has taken place' },
};

function renderLines(text: string): Markup[] {
  return text.split(/\n+/).map((line, index) =>
    index === 0
      ? html`${line}`
      : html`<br />
          ${line}`,
  );
}

/** Renders nothing if `value` is empty. */
function renderFact(label: string, value: string): Markup | null {
  return value
    ? html`<div>
        <dt>${label}</dt>
        <dd>${renderLines(value)}</dd>
      </div>`
    : null;
}

function renderStatus({ weather }: Booking, status: OpenStatus): Markup {
  const { tone, title } = STATUS_PANELS[status];
  const update = status === 'completed' ? null : weather;
  return html`<div class="status ${tone}">
    <strong>
      <svg viewBox="0 0 24 24" aria-hidden="true" fill="none" stroke="currentColor" stroke-width="2">
        <path d="${ICON_PATHS[tone]}" stroke-linecap="round" stroke-linejoin="round" />
      </svg>
      ${title}
    </strong>
    ${update?.note && html`<p>${renderLines(update.note)}</p>`}
    ${update && html`<small>Posted ${formatMoment(update.postedAt, update.postedAtZone)}</small>`}
  </div>`;
}

function renderTimes(booking: Booking): Markup {
  const { change } = booking;
  return html`
    <h2>${formatDay(booking.startTime)}</h2>
    <dl>
      <dt>Arrive by</dt>
      <dd class="readout">${formatTime(booking.arriveBy, booking.arriveByZone)}</dd>
    </dl>
    <dl class="pair">
      ${renderFact('The boat leaves', formatTime(booking.startTime, booking.startTimeZone))}
      ${renderFact('Expected back', formatTime(booking.returnTime, booking.returnTimeZone))}
    </dl>
    <small>
      Times are local to ${booking.boat.city}.
      ${change && `The captain changed ${formatChangedFields(change.fields)} on ${formatDay(change.changedAt, 'long')}.`}
    </small>
  `;
}

export function renderSchedule(booking: Booking, status: OpenStatus): Markup {
  const postponement = html`
    <h2>A new date has not been agreed yet</h2>
    <p>Please do not come on ${formatDay(booking.startTime)}. The new date will appear on this page.</p>
  `;
  return html`<section class="card" id="schedule">
    ${renderStatus(booking, status)} ${status === 'postponed' ? postponement : renderTimes(booking)}
  </section>`;
}

export function renderMeetingPoint(meeting: MeetingPoint): Markup {
  const dockAndSlip = formatDockAndSlip(meeting);
  const destination = `${meeting.lat},${meeting.lng}`;
  const appleMapsUrl = `https://maps.apple.com/?daddr=${destination}`;
  const googleMapsUrl = `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
  return html`<section class="card" id="meeting">
    <h2>Where to meet</h2>
    <div>
      ${dockAndSlip && html`<p class="readout">${dockAndSlip}</p>`}
      <p>${meeting.address}</p>
      ${meeting.gateCode && html`<p>Gate code: <strong>${meeting.gateCode}</strong></p>`}
    </div>
    <div class="pair screen-only">
      <a class="button" href="${appleMapsUrl}">Apple Maps</a>
      <a class="button" href="${googleMapsUrl}">Google Maps</a>
    </div>
  </section>`;
}

export function renderDirections(meeting: MeetingPoint, photoPath: string): Markup {
  return html`<section class="card" id="directions">
    <h2>Finding the boat</h2>
    <dl class="facts">
      ${[
        renderFact('Parking', meeting.parking),
        renderFact('Walking directions', meeting.directions),
        renderFact('Step-free route', meeting.stepFreeRoute),
        renderFact('Coordinates', formatCoordinates(meeting)),
      ]}
    </dl>
    ${meeting.photoUrl && html`<img src="${photoPath}" alt="The dock, photographed by the captain" />`}
  </section>`;
}

export function renderContacts({ captain, backupContact }: Booking): Markup | null {
  if (!captain.phone) return null;
  const backup =
    backupContact &&
    html`<p>
      <small>If there is no answer, try ${backupContact.name}</small>
      <a href="tel:${backupContact.phone}">${formatPhone(backupContact.phone)}</a>
    </p>`;
  return html`<section class="card" id="captain">
    <h2>The captain</h2>
    <p>${captain.name} <a class="readout" href="tel:${captain.phone}">${formatPhone(captain.phone)}</a></p>
    <div class="pair screen-only">
      <a class="button primary" href="tel:${captain.phone}">Call</a>
      <a class="button" href="sms:${captain.phone}">Text</a>
    </div>
    ${backup}
  </section>`;
}

function renderItem({ text, detail, captainNotes }: ChecklistItem): Markup {
  const notes = [detail, ...captainNotes.map((note) => `From the captain: ${note}`)].filter(Boolean);
  return html`<li>${text} ${notes.map((note) => html`<small>${note}</small>`)}</li>`;
}

export function renderGuestItems(items: ChecklistItem[]): Markup {
  const standardItems = items.filter(({ source }) => source !== 'captain');
  const captainItems = items.filter(({ source }) => source === 'captain');
  const captainList = html`
    <h3>The captain also asks the group to bring</h3>
    <ul>
      ${captainItems.map(renderItem)}
    </ul>
  `;
  return html`<section class="card">
    <h2>What to bring</h2>
    <ul>
      ${standardItems.map(renderItem)}
    </ul>
    ${captainItems.length > 0 && captainList}
  </section>`;
}

export function renderCalendarLinks(calendarUrl: string): Markup {
  return html`<section class="card screen-only">
    <h2>Keep the date</h2>
    <p>
      Add the trip to your calendar once, or subscribe and your calendar will follow changes. Calendars can be
      slow to update, so look at this page again before you leave.
    </p>
    <div class="pair">
      <a class="button" href="${calendarUrl}">Add to calendar</a>
      <a class="button" href="${calendarUrl.replace(/^https?:/, 'webcal:')}">Subscribe</a>
    </div>
    <details>
      <summary>If Subscribe does not open your calendar</summary>
      <p>In your calendar’s settings, add a calendar from this address:</p>
      <code>${calendarUrl}</code>
    </details>
  </section>`;
}
