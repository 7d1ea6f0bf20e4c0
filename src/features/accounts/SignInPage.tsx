import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { size, space } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Page } from '../../ui/Page';
import { Stack } from '../../ui/Stack';
import { Greeting, type GreetingProps } from './Greeting';

interface SignInPageProps extends GreetingProps {
  title: string;
  action: ReactNode;
  children: ReactNode;
}

/** One step of signing in. A phone keeps the action above the keyboard; a tablet gathers it all in a card. */
export function SignInPage({ title, action, children, ...greeting }: SignInPageProps) {
  const { isTablet } = useLayout();
  const step = (
    <Stack gap="lg">
      <Greeting {...greeting} />
      {children}
      {isTablet && action}
    </Stack>
  );
  return (
    <Page title={title} footer={!isTablet && action}>
      {isTablet ? <Card style={styles.card}>{step}</Card> : step}
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: size.sheet, margin: 'auto', padding: space.xxl, paddingTop: space.xl },
});
