import {
  buildCoastalGuide,
  citeAgency,
  citeLaw,
  citeSecondary,
  createBurialItem,
  createScatteringItem,
  NO_STATE_RULE_FOUND,
} from './builders';

export const PACIFIC_GUIDES = {
  AK: buildCoastalGuide({
    title: 'Alaska',
    epaRegion: 10,
    summary:
      'We found no state rule that limits where ashes may be scattered. A full-body burial needs a permit within 72 hours of the death.',
    permitSteps: [NO_STATE_RULE_FOUND],
    burialSteps: [
      'Get a burial-transit permit from the local registrar, within 72 hours of the death and before the burial.',
    ],
    checklistItems: [
      createBurialItem(
        'day',
        'The burial-transit permit',
        'It comes from the local registrar, within 72 hours of the death.',
      ),
    ],
    offices: ['The vital statistics office of the Alaska Division of Public Health'],
    sources: [
      citeLaw('Alaska Statutes 18.50.250 (2022 text)'),
      citeAgency(
        'State of Alaska, on whom to ask about a burial',
        'https://dec.alaska.gov/eh/solid-waste/how-do-i-dispose-of/burial-on-private-property',
      ),
      citeSecondary(
        'The Living Urn, on Alaska',
        'https://www.thelivingurn.com/blogs/news/state-guide-to-scattering-ashes-alaska-edition',
      ),
    ],
  }),

  CA: buildCoastalGuide({
    title: 'California',
    epaRegion: 9,
    summary:
      'California requires a permit before ashes are scattered, and a signed copy back within 10 days afterward. A funeral home can get it for you.',
    distanceNote:
      'California’s own rule for ashes is 500 yards from shore. As we read it, that serves in waters such as San Francisco Bay, and is not enough in the ocean. Scattering on a lake or stream, or from a bridge or pier, does not count as scattering at sea.',
    permitSteps: [
      'Get a disposition permit (form VS 9) from the local registrar. Funeral homes and some captains will get it for you. It must say where the ashes will go, so have it name the county whose coast you will be off.',
      'If you are keeping some of the ashes, each keepsake urn needs its own permit.',
      'Ask your captain about registration. Someone who scatters ashes for others registers as a Cremated Remains Disposer, and needs your written instructions. Licensed funeral directors, crematories and cemeteries are exempt. So are you, or someone you name, for up to 10 people’s ashes in a calendar year.',
      'Take the ashes out of their container, or use a scattering urn that dissolves within 4 hours. Fill that urn no more than 7 days ahead.',
      'Afterward, sign and date the permit. Within 10 days, return the first copy to the registrar where the scattering took place. The third copy goes to the office that issued it.',
      'Whoever scattered the ashes also gives the registrar of the nearest county a verified statement, with the person’s name, the time and place of death, and the place of scattering.',
    ],
    burialSteps: [
      'Ask the county registrar first. California makes burial outside a cemetery a misdemeanor, and the exceptions that we found are for ashes. Some San Diego boats do offer full-body burial, but we could not confirm how the law applies at sea.',
    ],
    checklistItems: [
      createScatteringItem(
        'before',
        'Get the California disposition permit',
        'Ask your funeral home or the local registrar for form VS 9. It should name the county whose coast you will be off.',
      ),
      createScatteringItem(
        'before',
        'If you use a water urn, fill it no more than 7 days ahead',
        'In California it must dissolve within 4 hours. Otherwise the ashes leave their container.',
      ),
      createScatteringItem('day', 'The California disposition permit (form VS 9)'),
      createScatteringItem(
        'after',
        'Sign the permit and return it within 10 days',
        'The first copy goes to the registrar where the scattering took place, and the third to the office that issued it.',
      ),
      createScatteringItem(
        'after',
        'See that the verified statement is filed with the county registrar',
        'Whoever scattered the ashes files it in the nearest county, with the name, the time and place of death, and the place of scattering.',
      ),
      createBurialItem(
        'before',
        'Ask the county registrar whether the burial is allowed, and on which permit',
        'California generally confines burials to cemeteries. We could not confirm how this applies at sea.',
      ),
    ],
    offices: [
      'The county registrar of births and deaths',
      'The Cemetery and Funeral Bureau, about a captain’s registration',
    ],
    sources: [
      citeLaw(
        'California Health and Safety Code 103060',
        'https://getpocketlaw.com/law/state_california/section-103060-section-103060_569305a9f480',
      ),
      citeLaw('California Health and Safety Code 7117 (2020 text), 7117.1, 103055 and 7054 (2018 text)'),
      citeLaw(
        'California Health and Safety Code 7054.6 (2014 text)',
        'http://ca.elaws.us/law/hsc_sec.7054.6',
      ),
      citeLaw(
        'California Business and Professions Code 7672',
        'https://leginfo.legislature.ca.gov/faces/codes_displayText.xhtml?lawCode=BPC&division=3.&title=&part=&chapter=12.&article=4.5',
      ),
      citeLaw(
        'California Business and Professions Code 7672.4',
        'https://law.onecle.com/california/business/7672.4.a.html',
      ),
      citeAgency(
        'Cemetery and Funeral Bureau, on registration',
        'https://www.cfb.ca.gov/licensee/cremdisp.shtml',
      ),
      citeSecondary(
        'San Diego Burial at Sea, on the permit',
        'https://sandiegoburialatsea.com/ash-scattering-questions/',
      ),
      citeSecondary(
        'San Diego Boat Tours, on full-body burial',
        'https://sandiegoboattours.com/cremation-and-burial-at-sea-in-san-diego/',
      ),
    ],
  }),

  HI: buildCoastalGuide({
    title: 'Hawaii',
    epaRegion: 9,
    summary:
      'We found no state rule that requires a permit for a small gathering to scatter ashes. A large crowd or many boats may need one.',
    permitSteps: [
      'If you expect a large crowd or many boats, ask the Department of Land and Natural Resources. It is reported to want a permit only in those cases.',
      'Take the flowers off each lei before they go in the water. The string harms sea life.',
    ],
    burialSteps: [
      'Get a written permit from the Department of Health’s local agent. A permit from another state needs that agent’s endorsement.',
    ],
    checklistItems: [
      createScatteringItem(
        'before',
        'For a large crowd or many boats, ask about a state permit',
        'The Department of Land and Natural Resources is reported to want one in those cases.',
      ),
      { part: 'day', text: 'Lei flowers taken off their string', detail: 'The string harms sea life.' },
      createBurialItem(
        'day',
        'The Department of Health’s written permit',
        'A permit from another state needs the local agent’s endorsement.',
      ),
    ],
    offices: ['The Hawaii Department of Land and Natural Resources', 'The Hawaii Department of Health'],
    sources: [
      citeLaw('Hawaii Revised Statutes 338-23 and 338-24'),
      citeSecondary(
        'Brendakeau.com, on scattering ashes in Hawaii',
        'https://www.brendakeau.com/legalities-mask',
      ),
    ],
  }),

  OR: buildCoastalGuide({
    title: 'Oregon',
    epaRegion: 10,
    summary:
      'We found no state rule that limits where ashes may be scattered. A full-body burial needs a notice to the county and a written authorization.',
    permitSteps: [NO_STATE_RULE_FOUND],
    burialSteps: [
      'Whoever takes custody of the body notifies the county registrar within 24 hours.',
      'Before the burial, get written authorization from the medical certifier or the medical examiner.',
    ],
    checklistItems: [
      createBurialItem(
        'before',
        'Check that the county registrar has been notified',
        'In Oregon this is due within 24 hours of taking custody of the body.',
      ),
      createBurialItem('day', 'The written authorization from the medical certifier or examiner'),
    ],
    offices: ['The county registrar', 'The Oregon Center for Health Statistics'],
    sources: [
      citeLaw(
        'Oregon Revised Statutes 432.158 (2021 text)',
        'https://instalawyer.io/laws/2021-oregon-revised-statutes/section-432158-disposition-of',
      ),
      citeSecondary(
        'Funeral.com, on Oregon',
        'https://funeral.com/blogs/the-journal/where-can-you-scatter-ashes-in-oregon-2026-laws-for-parks-beaches-private-land-water',
      ),
    ],
  }),

  WA: buildCoastalGuide({
    title: 'Washington',
    epaRegion: 10,
    summary:
      'The person with the right to control the ashes needs no state permit to scatter them. Anyone who scatters them for you does.',
    distanceNote:
      'Washington also allows scattering in Puget Sound, the Strait of Juan de Fuca, rivers and lakes. We found no state rule on distance there.',
    permitSteps: [
      'If you have the right to control the ashes and scatter them yourself, you need no state permit.',
      'If the captain will scatter them for you, ask to see their disposition permit. Anyone who scatters for others needs one, even if they do it rarely.',
    ],
    burialSteps: [
      'Ask the Department of Licensing first. Washington makes burial outside a cemetery or religious building a misdemeanor, unless another law allows it. We could not confirm how this applies at sea.',
      'The local registrar issues a burial-transit permit.',
    ],
    checklistItems: [
      createScatteringItem(
        'before',
        'Decide whether you or the captain will scatter the ashes',
        'In Washington, anyone who scatters for others needs a state permit. The person with the right to control the ashes does not.',
      ),
      createBurialItem(
        'before',
        'Ask the Department of Licensing whether the burial is allowed',
        'Washington generally confines burials to cemeteries. We could not confirm how this applies at sea.',
      ),
      createBurialItem('day', 'The burial-transit permit', 'It comes from the local registrar.'),
    ],
    offices: ['The Washington Department of Licensing'],
    sources: [
      citeLaw(
        'Washington Administrative Code 308-47A-020',
        'https://app.leg.wa.gov/wac/default.aspx?cite=308-47A-020',
      ),
      citeLaw('Revised Code of Washington 68.05.195, 68.50.130 and 70.58A.210'),
      citeSecondary(
        'Spokesman.com, on whom to ask',
        'https://www.spokesman.com/stories/2023/jul/19/can-you-scatter-cremated-remains-in-wa-yes-but-the/',
      ),
    ],
  }),
};
