import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows, with a line between each and the next. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card flush style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.hair, paddingHorizontal: space.lg, paddingVertical: space.hair },
});
