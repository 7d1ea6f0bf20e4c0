import {
  buildGreatLakesGuide,
  citeAgency,
  citeLaw,
  citeSecondary,
  createScatteringItem,
  UNCONFIRMED_OFFICE,
} from './builders';

export const GREAT_LAKES_GUIDES = {
  IL: buildGreatLakesGuide({
    title: 'Illinois',
    summary:
      'We found no state rule on scattering ashes in Lake Michigan, and the state’s list of places for ashes does not name it. Ask the Department of Natural Resources first.',
    permitSteps: [
      'Ask the Department of Natural Resources about Lake Michigan. The places that Illinois lists for ashes are a grave, crypt, niche, scattering area, or private land with the owner’s consent.',
      'Where a person’s faith requires it, their ashes may go into a river without the department’s permit. They must be well spread, out of public view, with nothing else put in the water.',
    ],
    checklistItems: [
      createScatteringItem(
        'before',
        'Ask the Illinois Department of Natural Resources about your plan',
        'We found no state rule for Lake Michigan, and the state’s list of places for ashes does not name it.',
      ),
    ],
    offices: ['The Illinois Department of Natural Resources'],
    sources: [
      citeLaw(
        '410 Illinois Compiled Statutes 18/40 (text before 2026)',
        'https://self-law.org/code/il/chapter-410/act-18/text-of-section-before-amendment-by-p-a',
      ),
      citeAgency(
        'Illinois General Assembly, on Public Act 104-0124',
        'https://my.ilga.gov/ftp/legislation/104/BillStatus/HTML/10400SB1793.html',
      ),
    ],
  }),

  IN: buildGreatLakesGuide({
    title: 'Indiana',
    summary: 'Indiana lets ashes be scattered on a waterway, as long as they are fine enough.',
    permitSteps: [
      'Ask the crematory to confirm that no particle is larger than 1/8 inch.',
      'Indiana’s 10-day form for the county recorder concerns ashes placed on a consenting owner’s land. We found no state rule that requires a permit or a filing for a waterway.',
    ],
    burialSteps: ['Indiana requires that a body go to a cemetery or a similar place.'],
    checklistItems: [
      createScatteringItem(
        'before',
        'Ask the crematory to confirm that the ashes are fine enough',
        'Indiana requires particles of 1/8 inch or smaller.',
      ),
    ],
    offices: ['The Indiana Department of Health'],
    sources: [
      citeLaw(
        'Indiana Code 23-14-31-44',
        'https://www.lawserver.com/law/state/indiana/in-code/indiana_code_23-14-31-44',
      ),
      citeLaw(
        'Indiana Code 23-14-54-1 (an older text)',
        'http://www.state.in.us/legislative/ic/code/title23/ar14/ch54.html',
      ),
    ],
  }),

  MI: buildGreatLakesGuide({
    title: 'Michigan',
    summary:
      'We found no state rule against scattering ashes. The agency that manages the water may want a permit.',
    permitSteps: [
      'Ask your captain where the ashes will be scattered.',
      'Ask the Department of Natural Resources about that place. We found no state rule on scattering, but the agency that manages the water may want a permit.',
    ],
    checklistItems: [
      createScatteringItem(
        'before',
        'Ask whether the agency that manages the water wants a permit',
        'Start with the Michigan Department of Natural Resources.',
      ),
    ],
    offices: ['The Michigan Department of Natural Resources'],
    sources: [
      citeSecondary(
        'LegalClarity, on Michigan',
        'https://legalclarity.org/is-it-illegal-to-spread-ashes-in-michigan',
      ),
    ],
  }),

  MN: buildGreatLakesGuide({
    title: 'Minnesota',
    summary:
      'We found no state rule that requires a further permit once the ashes have been released to you.',
    permitSteps: [
      'Minnesota’s law is quoted as requiring no further permit to move or place ashes once they are released. That quotation dates from 2013, so ask your funeral director whether it still holds.',
    ],
    offices: [UNCONFIRMED_OFFICE],
    sources: [
      citeSecondary(
        'Bgs.com, quoting Minnesota Statutes 149A.96 (2013)',
        'https://bgs.com/blog/2013/08/23/transporting-and-spreading-of-cremated-remains',
      ),
    ],
  }),

  OH: buildGreatLakesGuide({
    title: 'Ohio',
    summary: 'We found no state rule that requires a permit to scatter ashes on a lake or river.',
    permitSteps: [
      'The person who authorized the cremation is responsible for the ashes, so agree on the plan with them.',
      'We found no state rule that requires a permit on a lake or river, or a filing afterward.',
    ],
    offices: [UNCONFIRMED_OFFICE],
    sources: [
      citeLaw('Ohio Revised Code 4717.27', 'https://codes.ohio.gov/ohio-revised-code/section-4717.27'),
      citeSecondary(
        'Buschcares.com, on scattering ashes in Ohio',
        'https://www.buschcares.com/blog/what-you-need-to-know-when-scattering-cremated-remains-in-ohio',
      ),
    ],
  }),

  PA: buildGreatLakesGuide({
    title: 'Pennsylvania',
    summary: 'We found no state rule on scattering ashes, in Lake Erie or elsewhere.',
    permitSteps: [
      'We found no state rule that requires a permit to scatter ashes in Lake Erie, or a filing afterward.',
      'If your trip goes out to the ocean instead, the federal distance and the 30-day report apply. Read the general guide.',
    ],
    burialSteps: ['In Pennsylvania, the coroner investigates when a body is to be buried at sea.'],
    offices: ['The coroner, about a full-body burial', UNCONFIRMED_OFFICE],
    sources: [
      citeLaw('16 Pennsylvania Consolidated Statutes 13918'),
      citeSecondary(
        'LancasterOnline, on scattering ashes',
        'https://lancasteronline.com/business/local_business/some-federal-regulations-apply-to-scattering-cremains-but-common-sense-prevails-stay-off-private-property/article_604cac56-f034-11ed-9e4c-8713ab762540.html',
      ),
    ],
  }),

  WI: buildGreatLakesGuide({
    title: 'Wisconsin',
    summary:
      'It is unclear whether ashes may be scattered on Wisconsin’s public waters. Ask the Department of Natural Resources first.',
    permitSteps: [
      'Ask the Department of Natural Resources. One law firm sees no legal right to scatter on public waters, but reports that the department would not cite a family for a discreet scattering.',
      'Ask the crematory to confirm that no particle is larger than 1/8 inch. Wisconsin is reported to let such ashes be laid to rest in any way that is otherwise lawful.',
    ],
    checklistItems: [
      createScatteringItem(
        'before',
        'Ask the Wisconsin Department of Natural Resources about your plan',
        'It is unclear whether ashes may be scattered on the state’s public waters.',
      ),
      createScatteringItem(
        'before',
        'Ask the crematory to confirm that the ashes are fine enough',
        'Wisconsin is reported to require particles of 1/8 inch or smaller.',
      ),
    ],
    offices: ['The Wisconsin Department of Natural Resources'],
    sources: [
      citeSecondary(
        'Lafavelaw.net, on Wisconsin Statutes 440.80',
        'https://www.lafavelaw.net/blog/disposal-of-cremated-remains/',
      ),
    ],
  }),
};
