import type { Booking } from '@eight-bells/contract/bookings/booking';
import type { ChecklistItem } from '@eight-bells/contract/checklist/checklist';
import { createItem, getItemKey, tokenizeItemText } from '@eight-bells/contract/checklist/itemKey';
import { formatDay, shiftDay } from '@eight-bells/contract/core/time';
import type { Context } from '../core/context';
import { getGuideChecklistItems } from '../guides/readGuides';
import { EPA_REPORT_KEY, STANDARD_ITEMS } from './standardItems';

const EPA_REPORT_DAYS = 30;

const EPA_FILER_NOTES = {
  captain: 'The captain is filing it.',
  family: 'The captain has noted that you are filing it.',
  undecided: 'Decide with the captain which of you will file it.',
};

/** A trailing clause that explains an entry, as in "A jacket, since the wind is cold". */
const QUALIFIER_PATTERN = /\b(?:for|since|because|so|if|even|as|with|taken)\b.*/i;

const STANDARD_ITEMS_BY_KEY = new Map(STANDARD_ITEMS.map((item) => [item.key, item]));

function tokenizeSubject(text: string): string[] {
  return tokenizeItemText(text.replace(QUALIFIER_PATTERN, ''));
}

/** Whether every word in the subject of `captainText` occurs in the subject or synonyms of `item`. */
function isSameSubject(captainText: string, item: ChecklistItem): boolean {
  const synonyms = STANDARD_ITEMS_BY_KEY.get(item.key)?.synonyms ?? '';
  const vocabulary = [...tokenizeSubject(item.text), ...tokenizeItemText(synonyms)];
  const tokens = tokenizeSubject(captainText);
  return tokens.length > 0 && tokens.every((token) => vocabulary.includes(token));
}

function hasAdditionalWords(captainText: string, item: ChecklistItem): boolean {
  const itemTokens = tokenizeItemText(item.text);
  return tokenizeItemText(captainText).some((token) => !itemTokens.includes(token));
}

/** Keeps the first of the items whose texts have the same key. */
export function removeDuplicates(items: readonly ChecklistItem[]): ChecklistItem[] {
  const itemsByText = new Map<string, ChecklistItem>();
  for (const item of items) {
    const textKey = getItemKey(item.text);
    if (!itemsByText.has(textKey)) itemsByText.set(textKey, item);
  }
  return [...itemsByText.values()];
}

function formatEpaDetail({ date, weather, tripRecord }: Booking): string {
  const filerNote = EPA_FILER_NOTES[tripRecord?.epaFiler ?? 'undecided'];
  if (weather?.status === 'postponed') return filerNote;
  return `For a trip into the ocean, it is due by ${formatDay(shiftDay(date, EPA_REPORT_DAYS), 'long')}. ${filerNote}`;
}

function buildStandardItems(booking: Booking): ChecklistItem[] {
  const { isOceanTrip, serviceType } = booking;
  const waters = isOceanTrip ? 'ocean' : 'inland';
  return STANDARD_ITEMS.filter(
    (item) => (item.serviceType ?? serviceType) === serviceType && (item.waters ?? waters) === waters,
  ).map((item) => {
    const detail = item.key === EPA_REPORT_KEY ? formatEpaDetail(booking) : item.detail;
    return createItem({ ...item, source: 'standard', detail });
  });
}

/** An entry that restates an item is merged into it, and kept as a note if it has any additional word. */
function mergeCaptainEntries(items: readonly ChecklistItem[], whatToBring: string[]): ChecklistItem[] {
  const dayItems = items.filter(({ part }) => part === 'day');
  const captainItems = whatToBring.map((text) => createItem({ part: 'day', source: 'captain', text }));
  const entries = removeDuplicates([...items, ...captainItems])
    .filter(({ source }) => source === 'captain')
    .map((entry) => ({ entry, target: dayItems.find((item) => isSameSubject(entry.text, item)) }));

  return [
    ...items.map((item) => ({
      ...item,
      captainNotes: entries
        .filter(({ entry, target }) => target === item && hasAdditionalWords(entry.text, item))
        .map(({ entry }) => entry.text),
    })),
    ...entries.filter(({ target }) => !target).map(({ entry }) => entry),
  ];
}

/** The unticked items from the state's guide, the service type and the captain's list, in that order. */
export async function buildDerivedItems(ctx: Context, booking: Booking): Promise<ChecklistItem[]> {
  const standardItems = buildStandardItems(booking);
  const guideItems = (await getGuideChecklistItems(ctx, booking.boat.state))
    .filter(({ serviceType }) => serviceType === null || serviceType === booking.serviceType)
    .map((item) => createItem({ ...item, source: 'guide' }));
  const stateItems = removeDuplicates([...standardItems, ...guideItems]).filter(
    ({ source }) => source === 'guide',
  );
  return mergeCaptainEntries([...stateItems, ...standardItems], booking.whatToBring);
}

/** The items for the guest page. Papers and the family's own items are excluded. */
export async function buildGuestItems(ctx: Context, booking: Booking): Promise<ChecklistItem[]> {
  const items = await buildDerivedItems(ctx, booking);
  return items.filter(
    ({ key, source }) => source === 'captain' || STANDARD_ITEMS_BY_KEY.get(key)?.isForGuests,
  );
}
