import { daysOfMonth } from '@eight-bells/contract/calendar/month';
import { CAPTAIN } from '../support/people';

export const PHOTO_URL = '/photos/00000000-0000-4000-8000-0000000000a1';

export const PROFILE = {
  userId: CAPTAIN.id,
  licenceNumber: 'MMC 4410273',
  licencePhotoUrl: PHOTO_URL,
  insurer: 'Leeward Mutual',
  policyNumber: 'LM-20417',
  policyExpiry: '2032-06-30',
  certificateUrl: PHOTO_URL,
  verification: 'verified',
  renewal: null,
  awaitsReview: false,
  rejectionReason: null,
  suspended: false,
  suspensionReason: null,
  payoutAccountId: null,
  today: '2031-10-07',
};

export const BOAT = {
  id: '00000000-0000-4000-8000-0000000000b1',
  name: 'Evening Star',
  description: '',
  photos: [PHOTO_URL],
  capacity: 12,
  departureName: 'Shelter Island',
  lat: 32.7152,
  lng: -117.2268,
  city: 'San Diego',
  state: 'CA',
  timeZoneName: 'Pacific Time',
  serviceTypes: ['scattering'],
  prices: [{ label: 'Two hours', amountCents: 90_000, unit: 'flat', kind: 'package', serviceType: null }],
  startingPriceCents: 90_000,
  boarding: 'steps',
  hasRestroom: true,
  hasShade: true,
  seating: '',
  meeting: {
    address: '2071 Shelter Island Drive',
    dock: '',
    slip: '',
    lat: 32.7152,
    lng: -117.2268,
    directions: '',
    parking: '',
    gateCode: '',
    stepFreeRoute: '',
    photoUrl: null,
    arriveEarlyMin: 20,
  },
  whatToBring: ['A warm layer'],
  active: false,
  listed: false,
};

export const MONTH = {
  month: '2031-10',
  today: PROFILE.today,
  days: daysOfMonth('2031-10').map((date) => ({ date, status: 'open', booking: null, openOffers: 0 })),
};
