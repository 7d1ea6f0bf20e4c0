import type { ReactNode } from 'react';
import { useLayout } from '../../hooks/useLayout';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';

/** Two short fields side by side. They stack at large text sizes. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }) {
  const { largeText } = useLayout();
  if (largeText) return <Stack gap="lg">{children}</Stack>;
  return (
    <Row gap="md" align="flex-start">
      <Stack grow>{children[0]}</Stack>
      <Stack grow>{children[1]}</Stack>
    </Row>
  );
}
