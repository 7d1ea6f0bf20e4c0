import type { BoatInput } from '@eight-bells/contract/boats/boat';
import type { BoatLook } from '../../pictures/looks';

type Meeting = Omit<BoatInput['meeting'], 'photoUrl'>;

interface SampleBoat extends Omit<BoatInput, 'photos' | 'meeting'> {
  look: BoatLook;
  meeting: Meeting;
}

export interface SampleCaptain {
  name: string;
  email: string;
  phone: string;
  /** Only a master may take more than six guests. */
  license: 'oupv' | 'master';
  boats: SampleBoat[];
}
