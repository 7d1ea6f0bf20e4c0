import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Ink } from '../theme/ink';
import { space } from '../theme/tokens';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface TappableRowProps extends ComponentProps<typeof Tappable> {
  label: string;
  detail?: string;
  tone?: Ink;
  strong?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The shape that list, switch, check and choice rows share. The whole row is the target. */
export function TappableRow({
  label,
  detail,
  tone,
  strong,
  leading,
  trailing,
  style,
  ...tappable
}: TappableRowProps) {
  return (
    <Tappable aria-label={label} accessibilityHint={detail} style={[styles.row, style]} {...tappable}>
      {leading}
      <Stack gap="hair" grow>
        <Words kind={strong ? 'strong' : 'body'} tone={tappable.disabled ? 'soft' : tone}>
          {label}
        </Words>
        {detail ? (
          <Words kind="detail" tone="soft">
            {detail}
          </Words>
        ) : null}
      </Stack>
      {trailing}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
});
