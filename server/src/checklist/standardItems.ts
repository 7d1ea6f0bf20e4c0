import type { ChecklistPart } from '@eight-bells/contract/checklist/checklist';
import type { ServiceType } from '@eight-bells/contract/core/wire';

export const EPA_REPORT_KEY = 'standard:epa-report';
export const EPA_REPORT_URL = 'https://burialatsea.epa.gov/Form';

export interface StandardItem {
  /** Ticks are stored under this key, so it must not change when `text` does. */
  key: string;
  part: ChecklistPart;
  text: string;
  detail?: string;
  url?: string;
  /** Omitted if the item applies to both service types. */
  serviceType?: ServiceType;
  /** Omitted if the item applies to all waters. */
  waters?: 'ocean' | 'inland';
  /** Also listed on the guest page. */
  isForGuests?: boolean;
  /** Words, besides those of `text`, that a captain may use for the same item. */
  synonyms?: string;
}

export const STANDARD_ITEMS: readonly StandardItem[] = [
  {
    key: 'standard:captain-papers',
    part: 'before',
    serviceType: 'scattering',
    text: 'Ask the captain if there are papers to sign',
    detail: 'Some captains ask for a signed authorization to scatter.',
  },
  {
    key: 'standard:flying',
    part: 'before',
    serviceType: 'scattering',
    text: 'If you fly, pack the ashes in your carry-on',
    detail:
      'Use wood, plastic or cardboard. Metal, stone or ceramic may not pass the X-ray, and officers will not open the container.',
  },
  {
    key: 'standard:mailing',
    part: 'before',
    serviceType: 'scattering',
    text: 'If you mail the ashes, use Priority Mail Express',
    detail:
      'Order the Postal Service’s free BOX-CRE box online, since it takes no other. FedEx and UPS do not take ashes.',
  },
  {
    key: 'standard:preparation',
    part: 'before',
    serviceType: 'burial',
    waters: 'ocean',
    text: 'Put your funeral director in touch with the captain',
    detail:
      'The body is prepared to sink quickly and stay down. With no casket, the EPA advises a weighted shroud of natural fiber.',
  },
  {
    key: 'standard:inland-burial',
    part: 'before',
    serviceType: 'burial',
    waters: 'inland',
    text: 'Ask the state whether a full-body burial is allowed here',
    detail: 'The federal permit concerns the ocean. We found nothing that allows one in the Great Lakes.',
  },
  {
    key: 'standard:guest-needs',
    part: 'before',
    text: 'Tell the captain about children and mobility needs',
    detail: 'Babies, children and clergy all count as guests.',
  },
  { key: 'standard:ceremony', part: 'before', text: 'Choose a reading, and download any music' },
  {
    key: 'standard:ocean-materials',
    part: 'before',
    waters: 'ocean',
    text: 'Check what may not go in the water',
    detail:
      'The federal permit does not cover plastic or metal flowers and wreaths, monuments, or a pet’s ashes.',
  },

  {
    key: 'standard:ashes',
    part: 'day',
    serviceType: 'scattering',
    text: 'The ashes',
    detail: 'The crematory’s plastic bag, box and metal disc stay out of the water.',
    synonyms: 'cremated remains loved one',
  },
  {
    key: 'standard:cremation-certificate',
    part: 'day',
    serviceType: 'scattering',
    text: 'A copy of the cremation certificate',
  },
  {
    key: 'standard:flowers',
    part: 'day',
    isForGuests: true,
    text: 'Natural flowers or petals, if you wish',
    detail: 'Nothing plastic or metal goes in the water.',
    synonyms: 'fresh loose real rose',
  },
  {
    key: 'standard:shoes',
    part: 'day',
    isForGuests: true,
    text: 'Flat shoes',
    synonyms: 'soft rubber sole soled non slip nonslip closed toe boat deck comfortable sneakers footwear',
  },
  {
    key: 'standard:warm-layer',
    part: 'day',
    isForGuests: true,
    text: 'A warm layer or windbreaker',
    detail: 'It can be at least 10°F cooler on the water.',
    synonyms: 'jacket coat sweater fleece light extra clothes clothing dress in',
  },
  {
    key: 'standard:sun-protection',
    part: 'day',
    isForGuests: true,
    text: 'Sun protection',
    synonyms: 'sunscreen sunblock sunglasses hat',
  },
  {
    key: 'standard:water',
    part: 'day',
    isForGuests: true,
    text: 'Water and tissues',
    synonyms: 'drinking bottle bottled',
  },
  {
    key: 'standard:seasickness',
    part: 'day',
    isForGuests: true,
    text: 'Any seasickness remedy, taken before you arrive',
    synonyms: 'sea motion sickness medicine medication pills tablets dramamine',
  },
  { key: 'standard:packaging-bag', part: 'day', text: 'A trash bag for packaging', synonyms: 'garbage' },

  {
    key: 'standard:position',
    part: 'after',
    text: 'Keep the position and time from the captain',
    detail: 'Some families return to the same place on an anniversary.',
  },
  {
    key: EPA_REPORT_KEY,
    part: 'after',
    waters: 'ocean',
    text: 'See that the EPA report is filed within 30 days',
    url: EPA_REPORT_URL,
  },
];

export const STANDARD_ITEMS_BY_KEY = new Map(STANDARD_ITEMS.map((item) => [item.key, item]));
