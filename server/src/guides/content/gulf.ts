import {
  buildCoastalGuide,
  citeAgency,
  citeLaw,
  citeSecondary,
  createBurialItem,
  createScatteringItem,
  NO_STATE_RULE_FOUND,
  UNCONFIRMED_OFFICE,
} from './builders';

const WHOLE_COAST_DEPTH_NOTE =
  'From the Mississippi River Delta to Pensacola it requires 1,800 feet. As we read it, that takes in this state’s whole coast.';

export const GULF_GUIDES = {
  AL: buildCoastalGuide({
    title: 'Alabama',
    epaRegion: 4,
    summary:
      'We found no state rule that limits where ashes may be scattered. A full-body burial needs an authorization from the coroner, and very deep water.',
    permitSteps: [
      'The person who authorizes the cremation decides where the ashes go, and gives the funeral home a signed statement of the plan.',
      'If the ashes are shipped, the shipment must be tracked and signed for.',
      NO_STATE_RULE_FOUND,
    ],
    burialSteps: ['Ask the county coroner for the Cremation/Burial at Sea Authorization.'],
    depthNote: WHOLE_COAST_DEPTH_NOTE,
    checklistItems: [
      createScatteringItem(
        'before',
        'Give the funeral home a signed statement of your plan',
        'For a cremation in Alabama, it comes from the person who authorizes the cremation.',
      ),
      createBurialItem(
        'day',
        'The Cremation/Burial at Sea Authorization',
        'The county coroner handles it beforehand.',
      ),
    ],
    offices: ['The county coroner', 'The Alabama Department of Public Health'],
    sources: [
      citeLaw(
        'Alabama Code 34-13-122',
        'https://codes.findlaw.com/al/title-34-professions-and-businesses/al-code-sect-34-13-122/',
      ),
      citeAgency(
        'The Houston County coroner, on Alabama Code 22-9A-16',
        'https://houstoncountyal.gov/coroner/funeral_homes',
      ),
      citeSecondary('Neptune Society, on Alabama', 'https://neptunesociety.com/state/alabama'),
    ],
  }),

  LA: buildCoastalGuide({
    title: 'Louisiana',
    epaRegion: 6,
    summary:
      'We found no state rule that broadly limits scattering ashes. We could not confirm that state law allows a full-body burial at sea, so ask before you plan one.',
    permitSteps: [
      `${NO_STATE_RULE_FOUND} Louisiana has a section on ashes, Revised Statutes 37:880, whose text we could not read. Ask the parish coroner if you are unsure.`,
    ],
    burialSteps: [
      'Ask the parish coroner first. Louisiana allows a body to go only to a cemetery or a building set aside for that purpose, unless another law allows otherwise, and the penalty can include prison. We could not confirm how this applies at sea.',
    ],
    depthNote: 'Off the Mississippi River Delta, east of longitude 89°50′ W, it requires 1,800 feet.',
    checklistItems: [
      createBurialItem(
        'before',
        'Ask the parish coroner whether the burial is allowed',
        'Louisiana generally confines burials to cemeteries. We could not confirm how this applies at sea.',
      ),
    ],
    offices: ['The parish coroner'],
    sources: [
      citeLaw('Louisiana Revised Statutes 8:652', 'https://legis.la.gov/Legis/LawPrint.aspx?d=106433'),
      citeSecondary(
        'Talk Radio 960, on scattering ashes in Louisiana',
        'https://talkradio960.com/ixp/180/p/scatter-ashes-legally-louisiana/',
      ),
    ],
  }),

  MS: buildCoastalGuide({
    title: 'Mississippi',
    epaRegion: 4,
    summary:
      'We found no state rule that limits where ashes may be scattered. What we know of Mississippi’s rules comes from unofficial sources, so confirm it with the State Department of Health.',
    permitSteps: [NO_STATE_RULE_FOUND],
    burialSteps: [
      'A burial is reported to be due within 48 hours, unless the body is embalmed or refrigerated. Ask the State Department of Health which papers you need.',
    ],
    depthNote: WHOLE_COAST_DEPTH_NOTE,
    checklistItems: [
      createBurialItem(
        'before',
        'Ask the State Department of Health which papers you need',
        'Mississippi is reported to require embalming or refrigeration if the burial is not within 48 hours.',
      ),
    ],
    offices: ['Vital records, at the Mississippi State Department of Health'],
    sources: [
      citeSecondary(
        'The Living Urn, on Mississippi',
        'https://www.thelivingurn.com/blogs/news/state-guide-to-scattering-ashes-mississippi-edition',
      ),
      citeSecondary(
        'Home Funeral Alliance, on Mississippi',
        'https://www.homefuneralalliance.org/mississippi.html',
      ),
      citeSecondary(
        'Nolo, on Mississippi',
        'https://www.nolo.com/legal-encyclopedia/burial-cremation-laws-mississippi.html',
      ),
    ],
  }),

  TX: buildCoastalGuide({
    title: 'Texas',
    epaRegion: 6,
    summary:
      'Texas lets ashes be scattered at sea or on a public waterway. They leave their container, unless it is biodegradable.',
    permitSteps: [
      'Choose a biodegradable urn, or plan to take the ashes out of their container.',
      NO_STATE_RULE_FOUND,
    ],
    burialSteps: [
      'We have not confirmed Texas’s rules for a full-body burial. Ask your funeral director which papers you need.',
    ],
    checklistItems: [
      createScatteringItem(
        'day',
        'A biodegradable urn, or a container that opens',
        'In Texas the ashes leave their container, unless it is biodegradable.',
      ),
      createBurialItem('before', 'Ask your funeral director which Texas papers you need'),
    ],
    offices: [UNCONFIRMED_OFFICE],
    sources: [
      citeLaw(
        'Texas Health and Safety Code 716.304 (2024 text)',
        'http://www.weblaws.org/texas/laws/tex._health_and_safety_code_section_716.304_scattering_remains',
      ),
    ],
  }),
};
