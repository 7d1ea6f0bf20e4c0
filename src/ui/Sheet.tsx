import { confirmDiscard } from './confirmDiscard';
import { FrontLayer } from './FrontLayer';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface SheetProps extends SheetPanelProps {
  open?: boolean;
  /** It holds something typed and unsaved, so closing asks first. */
  dirty?: boolean;
}

/** A bottom sheet, centered on tablets. Its content is mounted only while it is open. */
export function Sheet({ open = true, dirty, onClose, ...panel }: SheetProps) {
  if (!open) return null;
  const close = dirty ? () => void confirmDiscard().then((agreed) => agreed && onClose()) : () => onClose();
  return (
    <FrontLayer label={panel.title} onClose={close}>
      <SheetPanel {...panel} onClose={close} />
    </FrontLayer>
  );
}
