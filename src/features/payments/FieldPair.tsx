import type { ReactNode } from 'react';
import { useLayout } from '../../hooks/useLayout';
import { TwoColumns } from '../../ui/TwoColumns';

/** Two short fields side by side. They stack at large text sizes. */
export function FieldPair({ children: [left, right] }: { children: [ReactNode, ReactNode] }) {
  const { largeText } = useLayout();
  return <TwoColumns isSideBySide={!largeText} gap="lg" left={left} right={right} />;
}
