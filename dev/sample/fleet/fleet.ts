import { ALASKA_AND_HAWAII } from './alaskaAndHawaii';
import { CALIFORNIA } from './california';
import { GULF } from './gulf';
import { MID_ATLANTIC } from './midAtlantic';
import { NEW_ENGLAND } from './newEngland';
import { NORTHWEST } from './northwest';
import { SAN_DIEGO } from './sanDiego';
import { SOUTHEAST } from './southeast';
import type { SampleCaptain } from './types';

export { PENDING_CAPTAIN } from './pending';

/** The harbors are real. The captains, boats, slips and directions are invented. The first captain is the test login. */
export const FLEET: SampleCaptain[] = [
  ...SAN_DIEGO,
  ...CALIFORNIA,
  ...NORTHWEST,
  ...ALASKA_AND_HAWAII,
  ...NEW_ENGLAND,
  ...MID_ATLANTIC,
  ...SOUTHEAST,
  ...GULF,
];
