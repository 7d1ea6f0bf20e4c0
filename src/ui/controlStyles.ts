import { themedStyles } from '../theme/themedStyles';
import { corner, size, stroke } from '../theme/tokens';

const ring = (color: string) =>
  ({ borderColor: color, outlineColor: color, outlineStyle: 'solid', outlineWidth: stroke.thin }) as const;

/** The outline of anything that takes input, in each of its states. */
export const useControlStyles = themedStyles(({ accent, card, controlLine, tones }) => ({
  outline: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corner.control,
    borderWidth: stroke.thin,
    borderColor: controlLine,
    backgroundColor: card,
  },
  focused: ring(accent),
  chosen: { ...ring(accent), backgroundColor: tones.info.fill },
  invalid: ring(tones.danger.ink),
  disabled: { borderColor: tones.neutral.line, backgroundColor: tones.neutral.fill },
}));
