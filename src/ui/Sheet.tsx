import { FrontLayer } from './FrontLayer';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/** A bottom sheet, centered on tablets. Its content is mounted only while it is open. */
export function Sheet({ open = true, ...panel }: SheetPanelProps & { open?: boolean }) {
  if (!open) return null;
  return (
    <FrontLayer label={panel.title} onClose={panel.onClose}>
      <SheetPanel {...panel} />
    </FrontLayer>
  );
}
