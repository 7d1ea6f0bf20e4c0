import { themedStyles } from '../../theme/themedStyles';
import { corner, size, space, stroke } from '../../theme/tokens';
import { Glyph } from '../../ui/Glyph';
import { Tappable } from '../../ui/Tappable';
import { Words } from '../../ui/Words';

interface AddPhotoTileProps {
  label: string;
  onPress: () => void;
  'aria-label'?: string;
}

export function AddPhotoTile({ label, ...tappableProps }: AddPhotoTileProps) {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} style={styles.tile} {...tappableProps}>
      <Glyph name="add-a-photo" tone="accent" size={size.disc} />
      <Words kind="strong" tone="accent" centered>
        {label}
      </Words>
    </Tappable>
  );
}

const useStyles = themedStyles(({ card, controlLine }) => ({
  tile: {
    minHeight: size.textArea,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
    borderRadius: corner.control,
    borderWidth: stroke.thin,
    borderStyle: 'dashed',
    borderColor: controlLine,
    backgroundColor: card,
  },
}));
