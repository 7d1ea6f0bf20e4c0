import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';

const HALF_GAP = space.sm / 2;

/** Lays its children out in a grid of `count` equal columns. */
export function Columns({ count, children }: { count: number; children: ReactNode }) {
  // Rounded down, because fractions that sum to just over 100% wrap the last column.
  const width = `${Math.floor(10_000 / count) / 100}%` as const;
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={[styles.cell, { width }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
});
