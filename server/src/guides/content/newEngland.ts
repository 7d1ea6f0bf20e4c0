import { buildCoastalGuide, citeLaw, citeSecondary, createBurialItem, NO_STATE_RULE_FOUND } from './builders';

export const NEW_ENGLAND_GUIDES = {
  CT: buildCoastalGuide({
    title: 'Connecticut',
    epaRegion: 1,
    summary:
      'We found no state rule that limits where ashes may be scattered. A full-body burial goes through a licensed funeral director or embalmer.',
    permitSteps: [
      'The cremation permit has a space for what you plan to do with the ashes. If the cremation is still ahead, tell your funeral director about the scattering.',
      NO_STATE_RULE_FOUND,
    ],
    burialSteps: [
      'A licensed funeral director or embalmer moves the body, and gets a removal, transit and burial permit from the town registrar within 5 days.',
    ],
    checklistItems: [
      createBurialItem(
        'day',
        'The removal, transit and burial permit',
        'Your funeral director gets it from the town registrar.',
      ),
    ],
    offices: ['The town registrar', 'The Connecticut Department of Public Health'],
    sources: [
      citeLaw('Connecticut General Statutes 19a-323, 7-65 and 7-69'),
      citeSecondary('Neptune Society, on Connecticut', 'https://offers.neptunesociety.com/state/connecticut'),
    ],
  }),

  ME: buildCoastalGuide({
    title: 'Maine',
    epaRegion: 1,
    summary:
      'We found no state rule that requires a permit to scatter ashes. A full-body burial needs three papers, one of them from a medical examiner.',
    permitSteps: [
      'Maine’s law is quoted as allowing ashes to be laid to rest in any way that is otherwise lawful.',
      NO_STATE_RULE_FOUND,
    ],
    burialSteps: [
      'Get a medical examiner’s certificate and a certified copy of the death certificate.',
      'Get a burial-transit permit. The municipal clerk is reported to issue it.',
    ],
    checklistItems: [
      createBurialItem(
        'before',
        'Get the medical examiner’s certificate and a certified death certificate',
        'Maine requires both before a burial at sea.',
      ),
      createBurialItem('day', 'The burial-transit permit', 'Ask the municipal clerk for it.'),
    ],
    offices: ['The municipal clerk', 'The medical examiner, about a full-body burial'],
    sources: [
      citeLaw(
        '32 Maine Revised Statutes 1405, in Public Law chapter 225 of the 123rd Legislature',
        'https://autodiscover.legislature.maine.gov/ros/LOM/LOM123rd/PUBLIC225.asp',
      ),
      citeSecondary(
        'LegalClarity, quoting Maine’s law on ashes',
        'https://legalclarity.org/are-viking-funerals-legal-in-maine',
      ),
      citeSecondary(
        'LegalClarity, on Maine’s burial permit',
        'https://legalclarity.org/understanding-maine-burial-laws-and-compliance-requirements',
      ),
    ],
  }),

  MA: buildCoastalGuide({
    title: 'Massachusetts',
    epaRegion: 1,
    summary:
      'We found no state rule that requires a permit to scatter ashes. A full-body burial needs a local permit and the medical examiner’s authorization.',
    permitSteps: [
      'Massachusetts lets ashes be laid to rest in any way that is otherwise lawful.',
      NO_STATE_RULE_FOUND,
    ],
    burialSteps: [
      'Get a burial permit from the local board of health, or from the town clerk where there is no board.',
      'A medical examiner or forensic investigator views the body and authorizes the burial at sea. The fee is at least $75.',
    ],
    checklistItems: [
      createBurialItem(
        'before',
        'Get the medical examiner’s authorization',
        'A medical examiner or forensic investigator views the body first. The fee is at least $75.',
      ),
      createBurialItem(
        'day',
        'The burial permit',
        'It comes from the local board of health, or the town clerk where there is no board.',
      ),
    ],
    offices: [
      'The local board of health',
      'The Office of the Chief Medical Examiner, about a full-body burial',
    ],
    sources: [
      citeLaw(
        'Massachusetts General Laws chapter 114, section 43M',
        'https://legalfix.com/statutes/state-codes/massachusetts/part-i/title-xvi/chapter-114/section-43m',
      ),
      citeLaw(
        'Massachusetts General Laws chapter 114, section 45',
        'https://instalawyer.io/laws/massachusetts-general-laws/section-45-burial-permits',
      ),
      citeLaw(
        'Massachusetts General Laws chapter 38, section 14',
        'https://malegislature.gov/Laws/GeneralLaws/PartI/TitleVI/Chapter38/Section14',
      ),
    ],
  }),

  NH: buildCoastalGuide({
    title: 'New Hampshire',
    epaRegion: 1,
    summary:
      'We found no state rule that limits where ashes may be scattered. After a full-body burial, the permit is filed with the town or city clerk within 6 days.',
    permitSteps: [
      `${NO_STATE_RULE_FOUND} New Hampshire has a section on ashes, RSA 325-A:27, whose text we could not read. Ask the town or city clerk if you are unsure.`,
    ],
    burialSteps: [
      'The burial permit is completed after the burial, and filed with the town or city clerk within 6 days.',
    ],
    checklistItems: [
      createBurialItem('day', 'The burial permit'),
      createBurialItem(
        'after',
        'File the completed burial permit within 6 days',
        'It goes to the town or city clerk.',
      ),
    ],
    offices: ['The town or city clerk'],
    sources: [
      citeLaw(
        'New Hampshire RSA 5-C:69',
        'http://statutes.laws-info.com/new-hampshire/TITLEI/CHAPTER5-C/5-C-69',
      ),
      citeSecondary(
        'Phaneuf, on scattering ashes in New Hampshire',
        'https://phaneuf.net/blog/scattering-ashes-new-hampshire',
      ),
    ],
  }),

  RI: buildCoastalGuide({
    title: 'Rhode Island',
    epaRegion: 1,
    summary:
      'We found no state rule that limits where ashes may be scattered. For a full-body burial, your funeral director prepares the permit.',
    permitSteps: [NO_STATE_RULE_FOUND],
    burialSteps: [
      'The funeral director prepares a burial-transit permit within 7 days. The physician who certifies the death also signs it.',
    ],
    checklistItems: [
      createBurialItem(
        'day',
        'The burial-transit permit',
        'Your funeral director prepares it, and the certifying physician also signs it.',
      ),
    ],
    offices: ['The state’s division of vital records'],
    sources: [
      citeLaw(
        'Rhode Island General Laws 23-3-18',
        'https://lawserver.com/law/state/rhode-island/ri-laws/rhode_island_general_laws_23-3-18',
      ),
      citeSecondary(
        'The Living Urn, on Rhode Island',
        'https://www.thelivingurn.com/blogs/news/state-guide-to-scattering-ashes-rhode-island-edition',
      ),
    ],
  }),
};
