import type { checklistErrors } from '@eight-bells/contract/checklist/errors';

export const checklist = {
  title: 'What to bring',
  afterTripTitle: 'What is left to do',
  parts: { before: 'Before you travel', day: 'On the day', after: 'Afterward' },
  progress: '%{checked} of %{total} done',
  partDone: 'Everything in this part is done.',
  moreItems: { one: 'And 1 more item', other: 'And %{count} more items' },
  open: 'See the whole checklist',
  fromCaptain: 'From the captain',
  captainNote: 'From the captain: %{note}',
  openForm: 'Open the online form',
  add: 'Add your own item',
  addTo: 'Add your own item: %{part}',
  itemLabel: 'What to bring or do',
  save: 'Add to the checklist',
  duplicate: 'This is already on your checklist, under “%{part}”.',
  remove: { title: 'Remove this item?', confirm: 'Remove' },
  pending: 'Your changes are saved on this device.',
  signOutWarning: 'Some changes to your checklist have not been sent yet, and will be lost.',
  notAdded: 'We could not add: %{items}. %{reason}',
} as const;

export const checklistErrorWords = {
  checklist_full: 'There is room for %{limit} items of your own. Please remove one first.',
} satisfies Record<keyof typeof checklistErrors, string>;
