import type { ChecklistItem } from './checklist';

const STOP_WORDS = new Set('a an the your some of and or please bring wear'.split(' '));

/** Lowercases `text` and removes punctuation, stop words and plural endings. */
export function tokenizeItemText(text: string): string[] {
  return text
    .toLowerCase()
    .replace(/['’]/g, '')
    .split(/[\s.,;:!?()"“”/&*•–—-]+/)
    .filter((word) => word !== '' && !STOP_WORDS.has(word))
    .map((word) => word.replace(/(...)s$/, '$1'));
}

/** Texts with the same tokens have the same key, so they are one item with one tick. */
export function getItemKey(text: string): string {
  return `text:${tokenizeItemText(text).join(' ') || text}`;
}

export function createItem({
  part,
  source,
  text,
  key = getItemKey(text),
  detail = '',
  url = null,
}: Pick<ChecklistItem, 'part' | 'source' | 'text'> &
  Partial<Pick<ChecklistItem, 'key' | 'detail' | 'url'>>): ChecklistItem {
  return { key, part, source, text, detail, url, captainNotes: [], checked: false, changedAt: null };
}
