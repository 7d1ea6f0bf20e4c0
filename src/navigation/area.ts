import type { Role } from '@eight-bells/contract/core/wire';
import type { ComponentType } from 'react';
import type { ScreenProps, StackParams, TabParams } from '../lib/screenParams';

export type TabName = keyof TabParams;
export type ScreenName = Exclude<keyof StackParams, 'Tabs'>;

export interface AreaScreen<Name extends ScreenName = ScreenName> {
  component: ComponentType<ScreenProps<Name>>;
  /**
   * - `public`: open to visitors.
   * - `private`: a visitor goes through sign-in and then lands here.
   * - `signIn`: a step of signing in, which leaves the history once that is done.
   */
  access: 'public' | 'private' | 'signIn';
  /** Its link, such as `bookings/:bookingId`. */
  path?: string;
  /** Opening the screen switches to this mode. */
  mode?: Role;
}

export interface AreaTab {
  component: ComponentType;
  /** How many things wait there. Runs while signed in, in either mode, for those who have the tab. */
  useBadge?: () => number;
}

/** What one part of the product adds to the app. */
export interface Area {
  tabs?: Partial<Record<TabName, AreaTab>>;
  screens?: { [Name in ScreenName]?: AreaScreen<Name> };
  /** Components that stay mounted while someone is signed in. */
  whileSignedIn?: ComponentType[];
}
