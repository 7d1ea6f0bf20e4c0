import type { Role } from '@eight-bells/contract/core/wire';
import { create } from 'zustand';
import type { TabParams } from '../lib/screenParams';

type Badges = Record<Role, Partial<Record<keyof TabParams, number>>>;

export const useBadges = create<Badges>(() => ({ family: {}, captain: {} }));

export function setBadge(mode: Role, tab: keyof TabParams, count: number): void {
  useBadges.setState((badges) => ({ [mode]: { ...badges[mode], [tab]: count } }));
}

/** How many things wait in all the tabs of a mode. */
export const useModeBadge = (mode: Role): number =>
  useBadges((badges) => Object.values(badges[mode]).reduce((sum, count) => sum + count, 0));
