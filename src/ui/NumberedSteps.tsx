import { StyleSheet } from 'react-native';
import { size, space } from '../theme/tokens';
import { Disc } from './Disc';
import { Row } from './Row';
import { Stack } from './Stack';
import { Words } from './Words';

export function NumberedSteps({ steps }: { steps: readonly (string | { title: string; body: string })[] }) {
  return (
    <Stack role="list" gap="lg">
      {steps.map((step, index) => (
        <Row key={index} role="listitem" accessible gap="md" align="flex-start">
          <Disc text={String(index + 1)} diameter={size.disc} />
          <Stack gap="hair" grow style={styles.words}>
            {typeof step === 'string' ? (
              <Words>{step}</Words>
            ) : (
              <>
                <Words kind="strong">{step.title}</Words>
                <Words tone="soft">{step.body}</Words>
              </>
            )}
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ words: { paddingTop: space.xs } });
