import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { usePageChrome } from '../../ui/pageChrome';
import { Stack } from '../../ui/Stack';

/** True when Booking Detail fills a wide window, and false in the pane beside a list. */
export function useHasTwoColumns(): boolean {
  const { twoPanes } = useLayout();
  return usePageChrome().place === 'pushed' && twoPanes;
}

/** The element tree is the same at every width, so rotating the device keeps an open sheet and its input. */
export function DetailColumns({ primary, secondary }: { primary: ReactNode; secondary: ReactNode }) {
  const hasTwoColumns = useHasTwoColumns();
  return (
    <Stack gap="xl" style={hasTwoColumns && styles.columns}>
      <Stack gap="xl" grow={hasTwoColumns}>
        {primary}
      </Stack>
      <Stack gap="xl" grow={hasTwoColumns}>
        {secondary}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row', alignItems: 'flex-start' } });
