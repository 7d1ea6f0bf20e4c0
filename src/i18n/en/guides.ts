export const guides = {
  guide: 'Guide',
  introduction: 'Permits and rules depend on the state that the boat leaves from.',
  search: 'Find a state',
  stateGuides: 'Coastal and Great Lakes states',
  generalDetail: 'Also for other states, DC and the territories',
  usesGeneral: 'Covered by the general guide',
  noMatch: {
    title: 'No state by that name',
    body: 'Try a state’s name or its two letters, such as Florida or FL.',
  },
  noStateGuide:
    'We have no separate guide for %{state}. This general guide covers the federal rule and traveling with ashes.',
  updated: 'Updated %{date}',
  distance: 'Distance from shore',
  permitSteps: 'Permit steps for ashes',
  burialSteps: 'For a full-body burial',
  travelSteps: 'Traveling with ashes',
  travelDetail: 'By air or by mail, in the general guide',
  dayChecklist: 'What to have on the day',
  offices: 'Who to ask',
  sources: 'Sources',
  sourceKinds: { law: 'Text of the law', agency: 'Government page', secondary: 'Unofficial source' },
  disclaimer:
    'This is general guidance, not legal advice, and no lawyer has reviewed it. Rules change, and there may be some that we did not find. Please confirm your plan with the offices above.',
} as const;
