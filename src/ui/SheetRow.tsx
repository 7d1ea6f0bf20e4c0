import { type ComponentProps, type ReactNode, useState } from 'react';
import { ListRow } from './ListRow';

interface SheetRowProps extends Omit<ComponentProps<typeof ListRow>, 'onPress'> {
  renderSheet: (closeSheet: () => void) => ReactNode;
}

/** A list row that opens a sheet. The sheet is mounted only while it is open. */
export function SheetRow({ renderSheet, ...rowProps }: SheetRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
