import ICAL from 'ical.js';

/** Parses the iCalendar file `text`, which must contain exactly one event. */
export function parseCalendarEvent(text: string) {
  const components = ICAL.Component.fromString(text).getAllSubcomponents('vevent');
  if (components.length !== 1) throw new Error(`text has ${components.length} VEVENT components, expected 1`);
  return new ICAL.Event(components[0]);
}
