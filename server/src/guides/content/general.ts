import type { GuideInput } from '@eight-bells/contract/guides/guide';
import { EPA_REPORT_URL } from '../../checklist/standardItems';
import {
  BASIC_DAY_ITEMS,
  citeAgency,
  citeSecondary,
  FEDERAL_MATERIALS_STEP,
  FEDERAL_PREPARATION_STEP,
  FEDERAL_SOURCES,
  GREAT_LAKES_DISTANCE,
  OCEAN_DEFINITION_SOURCE,
  OCEAN_DISTANCE,
} from './builders';

export const GENERAL_GUIDE: GuideInput = {
  title: 'Federal rules and traveling with ashes',
  summary:
    'One federal permit covers ash scatterings and full-body burials in the ocean. You do not apply for it, and a short report follows the trip. The state that the boat leaves from may have papers of its own.',
  minDistanceNote: `${OCEAN_DISTANCE}\n\n${GREAT_LAKES_DISTANCE} For a lake, river or bay, ask the state.`,
  permitSteps: [
    'The federal permit is already granted to anyone who takes a person’s remains out from the United States for burial at sea. Ashes may go in water of any depth.',
    'Ask whether the state that the boat leaves from has its own papers.',
    FEDERAL_MATERIALS_STEP,
    'Within 30 days afterward, the trip is reported to the Environmental Protection Agency (EPA) for the region that the boat left from. Its online form asks who made the arrangements, a contact for the boat, where it left from and the position.',
    'The rule does not say who files the report. Some captains do it for the family, so ask yours.',
  ],
  burialSteps: [
    'The federal rule requires at least 600 feet of water, as well as the distance from land.',
    'It requires 1,800 feet in three areas: off St. Augustine and Cape Canaveral, off the Dry Tortugas, and from the Mississippi River Delta to Pensacola.',
    'Several states require a permit, or a medical examiner’s or coroner’s approval, first. Ask your funeral director early.',
    FEDERAL_PREPARATION_STEP,
  ],
  travelSteps: [
    'If you fly, take the ashes in your carry-on, as the TSA advises. Some airlines do not accept them in checked bags.',
    'Use a container of wood, plastic or cardboard, which the X-ray can see through. Metal, stone or ceramic may not pass. Officers will not open a container even if you ask, and one that they cannot clear stays behind.',
    'If you mail ashes, the Postal Service takes them only by Priority Mail Express. FedEx and UPS do not take them.',
    'Since March 2025, mailed ashes must be in the Postal Service’s own box, called BOX-CRE. So must jewelry and keepsakes that hold ashes. The box is free, and you order it online.',
  ],
  checklistItems: BASIC_DAY_ITEMS,
  offices: [
    'The EPA office for the region that the boat leaves from, about the federal permit and report',
    'Your funeral director, about state or territory papers',
    'Your airline, before you fly with ashes',
  ],
  sources: [
    ...FEDERAL_SOURCES,
    OCEAN_DEFINITION_SOURCE,
    citeAgency('EPA: the online report form', EPA_REPORT_URL),
    citeAgency(
      'TSA, on traveling with ashes',
      'https://www.tsa.gov/blog/2018/07/10/ways-travel-cremated-remains',
    ),
    citeAgency(
      'Postal Service, on mailing ashes (2019)',
      'https://about.usps.com/postal-bulletin/2019/pb22529/html/info_009.htm',
    ),
    citeSecondary(
      'Stamps.com, on the box required since 2025',
      'https://www.stamps.com/article/ship-cremated-remains',
    ),
    citeSecondary(
      'Bogati Urns, on containers at the airport',
      'https://bogatiurns.com/cremains-can-transported-airplane-type-container-long-fits-inside-carry-bag/',
    ),
    citeSecondary(
      'Stargazer Yacht Charters, on who files the report',
      'https://stargazeryachtcharters.com/scattering-ashes-at-sea/scattering-at-sea-faq/',
    ),
  ],
};
