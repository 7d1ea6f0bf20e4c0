import type { Role } from '@eight-bells/contract/core/wire';
import type { GlyphName } from '../ui/Glyph';
import { AREAS } from './allAreas';
import type { AreaTab, TabName } from './area';

interface PlannedTab {
  name: TabName;
  mode: Role;
  icon: GlyphName;
  path: string;
  /** What a visitor reads in its place. A tab without one is public. */
  invitation?: 'messages' | 'bookings' | 'captain';
}

const PLAN: PlannedTab[] = [
  { name: 'Find', mode: 'family', icon: 'search', path: 'find' },
  { name: 'Messages', mode: 'family', icon: 'chat-bubble-outline', path: 'messages', invitation: 'messages' },
  { name: 'Bookings', mode: 'family', icon: 'event-available', path: 'bookings', invitation: 'bookings' },
  { name: 'Guides', mode: 'family', icon: 'menu-book', path: 'guides' },
  { name: 'Store', mode: 'family', icon: 'local-florist', path: 'store' },
  { name: 'Inbox', mode: 'captain', icon: 'inbox', path: 'inbox', invitation: 'captain' },
  { name: 'Calendar', mode: 'captain', icon: 'calendar-month', path: 'calendar', invitation: 'captain' },
  { name: 'Boats', mode: 'captain', icon: 'directions-boat', path: 'boats', invitation: 'captain' },
  { name: 'Payouts', mode: 'captain', icon: 'account-balance', path: 'payouts', invitation: 'captain' },
];

export type Tab = PlannedTab & AreaTab;

/** The tabs that some area fills, in the order that they are shown. */
export const TABS: Tab[] = PLAN.flatMap((planned) =>
  AREAS.flatMap((area) => area.tabs?.[planned.name] ?? []).map((filled) => ({ ...planned, ...filled })),
);

export const tabsOf = (mode: Role): Tab[] => TABS.filter((tab) => tab.mode === mode);

export const tabNamed = (name?: string): Tab | undefined => TABS.find((tab) => tab.name === name);
