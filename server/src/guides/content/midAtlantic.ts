import {
  buildCoastalGuide,
  citeLaw,
  citeSecondary,
  createBurialItem,
  createScatteringItem,
  GREAT_LAKES_DISTANCE,
  NO_STATE_RULE_FOUND,
  OCEAN_DEFINITION_SOURCE,
} from './builders';

export const MID_ATLANTIC_GUIDES = {
  DE: buildCoastalGuide({
    title: 'Delaware',
    epaRegion: 3,
    summary:
      'We found no state rule that requires a separate permit to scatter ashes. A burial-transit permit travels with a body, and may have come to you with the ashes.',
    permitSteps: [
      'Delaware’s law is quoted as leaving the choice to the person who receives the ashes.',
      'After a cremation, the burial-transit permit stays with the ashes or with the funeral director. Find out who has it.',
      NO_STATE_RULE_FOUND,
    ],
    burialSteps: ['A burial-transit permit travels with the body.'],
    checklistItems: [
      createScatteringItem(
        'before',
        'Find out who has the burial-transit permit',
        'In Delaware it stays with the ashes or with the funeral director.',
      ),
      createBurialItem('day', 'The burial-transit permit', 'It travels with the body.'),
    ],
    offices: ['The Delaware Office of Vital Statistics'],
    sources: [
      citeLaw('16 Delaware Code 3151', 'https://delcode.delaware.gov/title16/c031/sc03/index.html'),
      citeSecondary(
        'Cremation.org, quoting 16 Delaware Code 3161',
        'http://www.cremation.org/by_state/de.htm',
      ),
    ],
  }),

  MD: buildCoastalGuide({
    title: 'Maryland',
    epaRegion: 3,
    summary:
      'Scattering in the Chesapeake Bay or a river is reported not to be allowed, so ask the state before you plan one there. We found no state rule that requires a permit in the ocean.',
    permitSteps: [
      'The Department of Natural Resources is reported to say that scattering is not legal in the Chesapeake Bay or in rivers. We found no statute on this, so ask the department if you have those waters in mind.',
      'For the ocean, we found no state rule that requires a permit or a filing afterward.',
    ],
    burialSteps: [
      'The mortician gets a burial-transit permit within 72 hours. It is returned within 10 days after the burial.',
    ],
    checklistItems: [
      createScatteringItem(
        'before',
        'Confirm with the captain that the site is in the ocean',
        'Maryland’s Department of Natural Resources is reported to say that scattering is not legal in the Chesapeake Bay or in rivers.',
      ),
      createBurialItem('day', 'The burial-transit permit', 'Your mortician gets it.'),
      createBurialItem('after', 'See that the burial-transit permit is returned within 10 days'),
    ],
    offices: [
      'The Maryland Department of Natural Resources',
      'The Board of Morticians and Funeral Directors',
    ],
    sources: [
      citeLaw(
        'Maryland Health-General 4-215',
        'http://mgaleg.maryland.gov/mgawebsite/Laws/StatuteText?article=ghg&enactments=false&section=4-215',
      ),
      citeSecondary(
        'Funeral.com, on Maryland',
        'https://funeral.com/blogs/the-journal/where-can-you-scatter-ashes-in-maryland-2026-laws-for-parks-beaches-private-land-water',
      ),
    ],
  }),

  NJ: buildCoastalGuide({
    title: 'New Jersey',
    epaRegion: 2,
    summary:
      'We found no state rule that limits scattering ashes in the ocean. What we know of New Jersey’s rules comes from unofficial sources, so confirm it with the local registrar.',
    permitSteps: [
      NO_STATE_RULE_FOUND,
      'A lake or river is reported to need the approval of its owner, or of the agency that manages it.',
    ],
    burialSteps: [
      'Ask the local registrar for a burial or removal permit.',
      'A licensed funeral director is reported to be required at the burial. Count them among your guests.',
    ],
    checklistItems: [
      createBurialItem(
        'before',
        'Arrange for a licensed funeral director to come aboard',
        'New Jersey is reported to require one at the burial. They count as a guest.',
      ),
      createBurialItem('day', 'The burial or removal permit', 'Ask the local registrar for it.'),
    ],
    offices: ['The local registrar'],
    sources: [
      citeSecondary('FCA Princeton, on ashes', 'https://www.fcaprinceton.org/what-can-i-do-with-the-ashes/'),
      citeSecondary(
        'NJSFDA, on lakes and rivers',
        'https://web.njsfda.org/public/decisions/cremation/caring-for-cremated-remains',
      ),
      citeSecondary(
        'NJSFDA, on the funeral director’s part',
        'https://web.njsfda.org/public/consumer/funeral-planning-options/disposition-options/cremation',
      ),
      citeSecondary(
        'LegalClarity, on New Jersey’s permit',
        'https://legalclarity.org/cremation-laws-in-new-jersey-regulations-and-requirements',
      ),
    ],
  }),

  NY: buildCoastalGuide({
    title: 'New York',
    epaRegion: 2,
    summary:
      'We found no state rule that requires a permit to scatter ashes in the ocean, Lake Erie or Lake Ontario. The federal steps below concern the ocean.',
    distanceNote: `We found no state rule on distance. ${GREAT_LAKES_DISTANCE}`,
    permitSteps: [
      'The person who arranges the funeral signs a declaration of what is intended for the ashes.',
      `${NO_STATE_RULE_FOUND} State parks are reported to need approval.`,
    ],
    burialSteps: [
      'The registrar where the death occurred issues a burial or removal permit to your funeral director.',
      'Plan on the ocean. We found nothing that allows a full-body burial in the Great Lakes.',
    ],
    checklistItems: [
      createBurialItem(
        'day',
        'The burial or removal permit',
        'Your funeral director gets it from the registrar where the death occurred.',
      ),
    ],
    offices: ['The local registrar'],
    sources: [
      citeLaw(
        'New York Public Health Law 4202',
        'https://law.onecle.com/new-york/public-health/PBH04202_4202.html',
      ),
      citeLaw(
        'New York Public Health Law 4140 and 4144',
        'https://www.nysenate.gov/legislation/laws/PBH/4144',
      ),
      citeSecondary(
        'LegalClarity, on scattering ashes in New York',
        'https://legalclarity.org/is-it-illegal-to-spread-ashes-in-new-york',
      ),
      OCEAN_DEFINITION_SOURCE,
    ],
  }),

  VA: buildCoastalGuide({
    title: 'Virginia',
    epaRegion: 3,
    summary:
      'We found no state rule that limits where ashes may be scattered. A full-body burial needs a medical examiner’s certificate first.',
    permitSteps: [
      `${NO_STATE_RULE_FOUND} We found none for Virginia’s part of the Chesapeake Bay either. For Maryland’s part, read the Maryland guide.`,
    ],
    burialSteps: [
      'For every death in Virginia, a medical examiner’s certificate is needed before a burial at sea. There is a fee.',
      'The registrar issues a transit permit for taking a body out of the state.',
    ],
    checklistItems: [
      createBurialItem(
        'before',
        'Ask the registrar about a transit permit',
        'Virginia issues one for taking a body out of the state.',
      ),
      createBurialItem(
        'day',
        'The medical examiner’s certificate',
        'It is needed beforehand for every death in Virginia. There is a fee.',
      ),
    ],
    offices: ['The Office of the Chief Medical Examiner'],
    sources: [
      citeLaw('Code of Virginia 32.1-309.3'),
      citeLaw('Code of Virginia 32.1-265 (2022 text)'),
      citeSecondary(
        'Novaep.com, on scattering ashes in Virginia',
        'https://www.novaep.com/blog/2023/07/where-can-you-have-your-ashes-scattered-in-virginia/',
      ),
    ],
  }),
};
