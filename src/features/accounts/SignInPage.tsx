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
  /** Another way to sign in. Rendered last. */
  secondaryAction?: ReactNode;
  children: ReactNode;
}

/** The layout of a sign-in step. `action` is in the footer on a phone, and in a centered card on a tablet. */
export function SignInPage({ title, action, secondaryAction, children, ...greeting }: SignInPageProps) {
  const { isTablet } = useLayout();
  const content = (
    <Stack gap="lg">
      <Greeting {...greeting} />
      {children}
      {isTablet && action}
      {secondaryAction}
    </Stack>
  );
  return (
    <Page title={title} footer={!isTablet && action}>
      {isTablet ? <Card style={styles.card}>{content}</Card> : content}
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: size.sheet, margin: 'auto', padding: space.xxl, paddingTop: space.xl },
});
