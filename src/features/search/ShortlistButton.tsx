import { t } from '../../i18n/t';
import { IconButton } from '../../ui/IconButton';
import { addToShortlist, removeFromShortlist, type ShortlistEntry, useShortlist } from './shortlistStore';

export function ShortlistButton({ boat }: { boat: ShortlistEntry }) {
  const isSaved = useShortlist().some(({ id }) => id === boat.id);
  return (
    <IconButton
      kind={isSaved ? 'filled' : 'outlined'}
      icon={isSaved ? 'bookmark' : 'bookmark-border'}
      label={t(isSaved ? 'search.shortlist.remove' : 'search.shortlist.add', { name: boat.name })}
      onPress={() => (isSaved ? removeFromShortlist(boat.id) : addToShortlist(boat))}
    />
  );
}
