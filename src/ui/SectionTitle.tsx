import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/themedStyles';
import { corner, size, space } from '../theme/tokens';
import { Row } from './Row';
import { Stack } from './Stack';
import { Words } from './Words';

export function SectionTitle({
  title,
  detail,
  trailing,
}: {
  title: string;
  detail?: string;
  trailing?: ReactNode;
}) {
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <Row>
        <View style={styles.bar} />
        <Words kind="section" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Words>
        {trailing}
      </Row>
      {detail ? (
        <Words kind="detail" tone="soft">
          {detail}
        </Words>
      ) : null}
    </Stack>
  );
}

const useStyles = themedStyles(({ brass }) => ({
  bar: { width: space.xs, height: size.bubble, borderRadius: corner.round, backgroundColor: brass },
  title: { flex: 1 },
}));
