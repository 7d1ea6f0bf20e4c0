import type { ChecklistItem } from '@eight-bells/contract/checklist/checklist';
import { createItem, getItemKey, tokenizeItemText } from '@eight-bells/contract/checklist/itemKey';
import { STANDARD_ITEMS_BY_KEY } from './standardItems';

/** A trailing clause that explains an entry, as in "A jacket, since the wind is cold". */
const QUALIFIER_PATTERN = /\b(?:for|since|because|so|if|even|as|with|taken)\b.*/i;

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

/** An entry that restates an item is merged into it, and kept as a note if it has any additional word. */
export function mergeCaptainEntries(items: readonly ChecklistItem[], whatToBring: string[]): ChecklistItem[] {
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
