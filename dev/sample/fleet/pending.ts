import { ASHES_ONLY, charge, extra, scattering } from './listing';
import type { SampleCaptain } from './types';

export const PENDING_CAPTAIN: SampleCaptain = {
  name: 'Owen Pruitt',
  email: 'owen.pruitt@example.com',
  phone: '+16195550115',
  license: 'oupv',
  boats: [
    {
      name: 'Morning Watch',
      description:
        'I ran harbor tugs for twenty-five years and now take one family out each day. Morning Watch is a 40-foot trawler, slow and comfortable. The hour down the bay gives everyone time to settle before we reach open water.',
      look: { hull: 'trawler', color: 'green', light: 'dawn', coast: 'headland', seed: 7 },
      capacity: 6,
      departureName: 'Embarcadero Marina',
      city: 'San Diego',
      state: 'CA',
      lat: 32.7062,
      lng: -117.1664,
      serviceTypes: ASHES_ONLY,
      prices: [
        scattering('Ash scattering, 3 hours', 640),
        charge('Fuel', 50),
        extra('Wreath of fresh flowers', 110),
      ],
      boarding: 'assisted',
      hasRestroom: true,
      hasShade: true,
      seating: 'Six on the covered aft deck',
      meeting: {
        address: '333 West Harbor Drive, San Diego, CA 92101',
        dock: 'Dock D',
        slip: '9',
        lat: 32.70633,
        lng: -117.16657,
        gateCode: '5173',
        directions: 'Take the bayfront walk behind the hotel to the middle gate.',
        parking: 'The pay lot at Embarcadero Marina Park South is closest.',
        stepFreeRoute: 'The walk is level as far as the slip, then there is one step aboard.',
        arriveEarlyMin: 15,
      },
      whatToBring: ['Your parking ticket, which I can validate'],
    },
  ],
};
