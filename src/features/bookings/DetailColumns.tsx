import type { ReactNode } from 'react';
import { useLayout } from '../../hooks/useLayout';
import { usePageChrome } from '../../ui/pageChrome';
import { TwoColumns } from '../../ui/TwoColumns';

/** True when Booking Detail fills a wide window, and false in the pane beside a list. */
export function useHasTwoColumns(): boolean {
  const { twoPanes } = useLayout();
  return usePageChrome().place === 'pushed' && twoPanes;
}

export function DetailColumns({ primary, secondary }: { primary: ReactNode; secondary: ReactNode }) {
  return <TwoColumns isSideBySide={useHasTwoColumns()} left={primary} right={secondary} />;
}
