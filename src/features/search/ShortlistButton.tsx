import { t } from '../../i18n/t';
import { IconButton } from '../../ui/IconButton';
import { addToShortlist, removeFromShortlist, type ShortlistEntry, useShortlist } from './shortlistStore';

/** `isPlain` omits the background, which the button needs only over a photo. */
export function ShortlistButton({ boat, isPlain }: { boat: ShortlistEntry; isPlain?: boolean }) {
  const isSaved = useShortlist().some(({ id }) => id === boat.id);
  const overlayKind = isSaved ? 'filled' : 'outlined';
  return (
    <IconButton
      kind={isPlain ? 'plain' : overlayKind}
      icon={isSaved ? 'bookmark' : 'bookmark-border'}
      label={t(isSaved ? 'search.shortlist.remove' : 'search.shortlist.add', { name: boat.name })}
      onPress={() => (isSaved ? removeFromShortlist(boat.id) : addToShortlist(boat))}
    />
  );
}
