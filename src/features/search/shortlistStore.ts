import { MAX_SHORTLIST_SIZE } from '@eight-bells/contract/search/query';
import { t } from '../../i18n/t';
import { savedStore } from '../../store/savedStore';
import { showNotice } from '../../ui/notice';

/** `name` identifies the boat after it has been unlisted. Everything else is fetched, so it is never stale. */
export interface ShortlistEntry {
  id: string;
  name: string;
}

const useShortlistStore = savedStore<{ entries: ShortlistEntry[] }>(
  { name: 'shortlist', scope: 'personal', version: 1 },
  () => ({ entries: [] }),
);

export const useShortlist = (): ShortlistEntry[] => useShortlistStore((state) => state.entries);

export function addToShortlist({ id, name }: ShortlistEntry): void {
  const { entries } = useShortlistStore.getState();
  if (entries.length < MAX_SHORTLIST_SIZE)
    useShortlistStore.setState({ entries: [{ id, name }, ...entries] });
  else showNotice({ tone: 'caution', text: t('search.shortlist.full', { limit: MAX_SHORTLIST_SIZE }) });
}

export function removeFromShortlist(boatId: string): void {
  useShortlistStore.setState(({ entries }) => ({ entries: entries.filter(({ id }) => id !== boatId) }));
}
