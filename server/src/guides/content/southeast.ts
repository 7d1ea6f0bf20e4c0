import {
  buildCoastalGuide,
  citeAgency,
  citeLaw,
  citeSecondary,
  createBurialItem,
  createScatteringItem,
  NO_STATE_RULE_FOUND,
} from './builders';

export const SOUTHEAST_GUIDES = {
  FL: buildCoastalGuide({
    title: 'Florida',
    epaRegion: 4,
    summary:
      'We found no state rule that requires a permit to scatter ashes at sea. A full-body burial needs the medical examiner’s approval, and much deeper water off parts of the coast.',
    permitSteps: [
      `Florida treats the cremation itself as the final disposition. ${NO_STATE_RULE_FOUND} Sources disagree about fresh water, so ask before you plan on a lake or river.`,
      'Do not release helium balloons. Florida counts that as littering.',
    ],
    burialSteps: [
      'The district medical examiner approves the burial at sea first.',
      'The funeral director gets a burial-transit permit within 5 days, and before the burial.',
    ],
    depthNote:
      'It requires 1,800 feet off St. Augustine and Cape Canaveral, off the Dry Tortugas, and from Pensacola west to the Mississippi River Delta.',
    checklistItems: [
      {
        part: 'before',
        text: 'Tell guests not to release helium balloons',
        detail: 'Florida counts that as littering.',
      },
      createBurialItem('before', 'Get the district medical examiner’s approval'),
      createBurialItem(
        'day',
        'The burial-transit permit',
        'Your funeral director gets it before the burial.',
      ),
    ],
    offices: ['The local registrar', 'The district medical examiner, about a full-body burial'],
    sources: [
      citeLaw('Florida Statutes 497.005 and 382.006'),
      citeLaw(
        'Florida Statutes 379.233',
        'https://casetext.com/statute/florida-statutes/title-xxviii-natural-resources-conservation-reclamation-and-use/chapter-379-fish-and-wildlife-conservation/part-i-general-provisions/section-379233-release-of-balloons',
      ),
      citeAgency(
        'A district medical examiner, on Florida Statutes 406.11',
        'https://me21.leegov.com/reporting_deaths',
      ),
      citeSecondary(
        'Florida Beaches Info, on scattering ashes',
        'https://florida-beaches-info.com/can-you-scatter-ashes-on-the-beach-in-florida/',
      ),
    ],
  }),

  GA: buildCoastalGuide({
    title: 'Georgia',
    epaRegion: 4,
    summary:
      'Georgia has its own rules for ashes at sea. The scattering is due within 50 days of the cremation, the ashes leave their container, and a statement is filed afterward.',
    distanceNote:
      'Georgia’s own rule for ashes requires at least three miles from the closest shoreline. Plan on the federal 3 nautical miles.',
    permitSteps: [
      'Plan the scattering for within 50 days of the cremation. Unsafe weather is the only delay that the law names. It says nothing about older ashes, so ask the county registrar if more time has passed.',
      'Take the ashes out of their container to scatter them. The law makes no exception for a biodegradable urn.',
      'Afterward, whoever scattered the ashes files a verified statement with the registrar of the nearest county. It gives the person’s name, the time and place of death, and where the ashes were scattered. The law gives no separate deadline for it.',
    ],
    burialSteps: [
      'Ask the county registrar for a disposition permit. It is needed to take a body out of the state, and local authorities may ask for one in other cases.',
    ],
    checklistItems: [
      createScatteringItem(
        'before',
        'Check that the trip is within 50 days of the cremation',
        'Georgia’s law says nothing about older ashes. Ask the county registrar if more time has passed.',
      ),
      createScatteringItem(
        'day',
        'A container that opens, so the ashes can be poured',
        'In Georgia the ashes leave their container, even a biodegradable urn.',
      ),
      createScatteringItem(
        'after',
        'See that the verified statement is filed with the county registrar',
        'Whoever scattered the ashes files it in the nearest county, with the name, the time and place of death, and the place of scattering.',
      ),
      createBurialItem(
        'day',
        'The disposition permit',
        'Ask the county registrar for it. It is needed to take a body out of Georgia.',
      ),
    ],
    offices: ['The county registrar of vital records'],
    sources: [citeLaw('Official Code of Georgia 31-21-4 and 31-10-20 (2022 text)')],
  }),

  NC: buildCoastalGuide({
    title: 'North Carolina',
    epaRegion: 4,
    summary:
      'North Carolina lets ashes be scattered at sea or on other public waterways. Plan to pour them, since they are reported to have to leave their container.',
    permitSteps: [
      'Plan to take the ashes out of their closed container. The state’s law is reported to require this, and health and environmental standards also apply.',
      NO_STATE_RULE_FOUND,
    ],
    burialSteps: [
      'A medical examiner’s certification comes before a burial at sea, for a fee of up to $50. There are exceptions, such as a natural death in a hospital.',
      'A burial-transit permit is issued for taking a body out of the state. Ask the local registrar.',
    ],
    checklistItems: [
      createScatteringItem(
        'day',
        'A container that opens, so the ashes can be poured',
        'North Carolina is reported to require that ashes leave their closed container.',
      ),
      createBurialItem(
        'before',
        'Ask the medical examiner for certification',
        'The fee is up to $50. There are exceptions, such as a natural death in a hospital.',
      ),
      createBurialItem(
        'day',
        'The burial-transit permit',
        'It is issued for taking a body out of the state. Ask the local registrar.',
      ),
    ],
    offices: ['The local registrar', 'The medical examiner, about a full-body burial'],
    sources: [
      citeLaw(
        'North Carolina General Statutes 90-210.130',
        'http://www.ncleg.net/EnactedLegislation/Statutes/HTML/BySection/Chapter_90/GS_90-210.130.html',
      ),
      citeLaw('North Carolina General Statutes 130A-388 and 130A-113 (2022 text)'),
      citeSecondary(
        'NC Estate Planning Blog, on the container',
        'https://ncestateplanningblog.com/diposition-of-cremated-remains-in-nc/',
      ),
    ],
  }),

  SC: buildCoastalGuide({
    title: 'South Carolina',
    epaRegion: 4,
    summary:
      'You may carry and scatter ashes once you have received them with two papers. We found no state rule that requires a further permit.',
    permitSteps: [
      'When you receive the ashes, see that they come with a copy of the burial-transit permit and the cremation certificate. Keep both with them.',
      `${NO_STATE_RULE_FOUND} State and federal law still apply on public water.`,
    ],
    burialSteps: [
      'Get a burial-removal-transit permit. For a death in an institution, it comes from the subregistrar there. For other deaths, it comes from the coroner.',
    ],
    checklistItems: [
      createScatteringItem(
        'day',
        'A copy of the burial-transit permit',
        'In South Carolina you receive it with the ashes and the cremation certificate.',
      ),
      createBurialItem(
        'day',
        'The burial-removal-transit permit',
        'It comes from the institution’s subregistrar, or from the coroner.',
      ),
    ],
    offices: ['The county registrar or coroner'],
    sources: [citeLaw('South Carolina Code 32-8-345 and 44-63-40')],
  }),
};
