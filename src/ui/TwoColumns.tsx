import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack, type StackProps } from './Stack';

interface TwoColumnsProps extends Pick<StackProps, 'gap'> {
  /** When false, `left` is stacked above `right`. */
  isSideBySide: boolean;
  left?: ReactNode;
  right: ReactNode;
}

/** Two equal columns. Changing `isSideBySide` does not remount the children, so inputs keep their focus. */
export function TwoColumns({ isSideBySide, left, right, gap = 'xl' }: TwoColumnsProps) {
  return (
    <Stack gap={gap} style={isSideBySide && styles.row}>
      {(left || isSideBySide) && (
        <Stack gap={gap} grow={isSideBySide}>
          {left}
        </Stack>
      )}
      <Stack gap={gap} grow={isSideBySide}>
        {right}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
