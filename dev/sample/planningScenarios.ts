import type { Role } from '@eight-bells/contract/core/wire';
import type { NewOffer } from '@eight-bells/contract/planning/offer';
import type { RequestFields } from '@eight-bells/contract/planning/request';
import type { SampleFamily } from './accounts';

export type ScenarioStep = { hoursAgo: number } & (
  | { action: 'message' | 'endRequest' | 'endOffer'; role: Role; text: string }
  | { action: 'offer'; terms: Partial<NewOffer> }
  | { action: 'expireOffer' }
);

export interface Scenario {
  family: SampleFamily;
  boatName: string;
  hoursAgo: number;
  daysAhead: number;
  fields: Partial<RequestFields> & { groupSize: number };
  steps: ScenarioStep[];
}

/** The family login sends this request to four captains. */
const LOGIN_REQUEST = {
  family: 'family',
  daysAhead: 21,
  fields: {
    groupSize: 6,
    inMemoryOf: 'Robert Ellis',
    mobilityNeeds: 'My sister uses a walker.',
    wishes:
      'Robert fished off Point Loma for forty years. We would like a quiet morning there, with time for a reading.',
  },
} as const;

const STANDARD_INCLUSIONS = 'Fuel and harbor fee\nCertificate with the coordinates';

export const SCENARIOS: Scenario[] = [
  {
    ...LOGIN_REQUEST,
    boatName: 'Evening Star',
    hoursAgo: 56,
    steps: [
      {
        hoursAgo: 54,
        action: 'message',
        role: 'captain',
        text: 'I am sorry for your loss, Margaret. That morning is free. We have a level ramp, so the walker is no trouble.',
      },
      {
        hoursAgo: 53.9,
        action: 'offer',
        terms: { amountCents: 91_000, localTime: '08:00', inclusions: STANDARD_INCLUSIONS },
      },
      {
        hoursAgo: 27,
        action: 'message',
        role: 'family',
        text: 'Thank you. Could we leave a little later? My son is driving down that morning. We would also like rose petals.',
      },
      {
        hoursAgo: 2.1,
        action: 'message',
        role: 'captain',
        text: 'Of course. The water is usually calm until noon. Here is a new offer.',
      },
      {
        hoursAgo: 2,
        action: 'offer',
        terms: {
          amountCents: 95_500,
          localTime: '09:30',
          inclusions: `${STANDARD_INCLUSIONS}\nBasket of rose petals`,
          expiresInDays: 14,
        },
      },
    ],
  },
  {
    ...LOGIN_REQUEST,
    boatName: 'Saudade',
    hoursAgo: 55.8,
    steps: [
      {
        hoursAgo: 30,
        action: 'message',
        role: 'captain',
        text: 'It would be an honor. There is one step at the rail, and two of us will help your sister across.',
      },
      {
        hoursAgo: 29.9,
        action: 'offer',
        terms: {
          amountCents: 77_000,
          localTime: '10:00',
          inclusions: 'Fuel\nA chart marked with the place',
          expiresInDays: 14,
        },
      },
    ],
  },
  {
    ...LOGIN_REQUEST,
    boatName: 'Sandpiper',
    hoursAgo: 55.7,
    steps: [
      {
        hoursAgo: 49,
        action: 'endRequest',
        role: 'captain',
        text: 'I am sorry. Sandpiper has steep steps and would not be safe with a walker.',
      },
    ],
  },
  { ...LOGIN_REQUEST, boatName: 'Pacific Grace', hoursAgo: 55.6, steps: [] },

  {
    family: 'nguyen',
    boatName: 'Evening Star',
    hoursAgo: 1,
    daysAhead: 14,
    steps: [],
    fields: {
      groupSize: 10,
      inMemoryOf: 'Lan Nguyen',
      flexibleDates: true,
      mobilityNeeds: 'My father uses a wheelchair.',
      wishes: 'A monk will come with us to chant for about twenty minutes. May we burn incense on deck?',
    },
  },
  {
    family: 'longName',
    boatName: 'Evening Star',
    hoursAgo: 20,
    daysAhead: 12,
    fields: {
      groupSize: 8,
      serviceType: 'burial',
      inMemoryOf: 'Commander Theodoros Konstantinidis',
      wishes: 'My father served in the Navy and asked to be buried at sea.',
    },
    steps: [
      {
        hoursAgo: 18,
        action: 'message',
        role: 'captain',
        text: 'We can do this for him. Which funeral home is caring for your father?',
      },
      {
        hoursAgo: 4,
        action: 'message',
        role: 'family',
        text: 'We meet with them tomorrow. Is there anything I should ask?',
      },
    ],
  },
  {
    family: 'alvarez',
    boatName: 'Kindred',
    hoursAgo: 40,
    daysAhead: 23,
    fields: { groupSize: 4, wishes: 'Sunset, if the weather allows.' },
    steps: [
      {
        hoursAgo: 36,
        action: 'offer',
        terms: { amountCents: 69_500, localTime: '16:30', inclusions: STANDARD_INCLUSIONS },
      },
    ],
  },
  {
    family: 'brooks',
    boatName: 'Evening Star',
    hoursAgo: 130,
    daysAhead: 27,
    fields: { groupSize: 9, wishes: 'We will bring a small speaker for two hymns.' },
    steps: [
      {
        hoursAgo: 126,
        action: 'offer',
        terms: { amountCents: 91_000, inclusions: STANDARD_INCLUSIONS, expiresInDays: 3 },
      },
      { hoursAgo: 53.9, action: 'expireOffer' },
    ],
  },
  {
    family: 'raman',
    boatName: 'Evening Star',
    hoursAgo: 80,
    daysAhead: 33,
    fields: { groupSize: 3, wishes: 'We would like to offer flowers and a short prayer.' },
    steps: [
      { hoursAgo: 77, action: 'offer', terms: { amountCents: 91_000, inclusions: STANDARD_INCLUSIONS } },
      {
        hoursAgo: 9,
        action: 'endOffer',
        role: 'family',
        text: 'There are only three of us. Would a shorter trip cost less?',
      },
    ],
  },
  {
    family: 'oconnell',
    boatName: 'Kindred',
    hoursAgo: 200,
    daysAhead: 40,
    fields: { groupSize: 5 },
    steps: [
      { hoursAgo: 197, action: 'offer', terms: { amountCents: 59_500, inclusions: STANDARD_INCLUSIONS } },
      {
        hoursAgo: 170,
        action: 'endOffer',
        role: 'captain',
        text: 'Kindred goes to the yard that week. Would the week after suit you?',
      },
      {
        hoursAgo: 150,
        action: 'endRequest',
        role: 'family',
        text: 'Thank you. We have decided to wait until the whole family can travel.',
      },
    ],
  },
];

export const SAVED_REPLIES = [
  'I am at sea right now and will answer in full this evening.',
  'If the weather is unsafe we choose a new day together, at the same price.',
  'Flowers are welcome. Please leave off wire, ribbon and plastic.',
];
