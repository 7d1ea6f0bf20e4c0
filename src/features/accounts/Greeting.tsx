import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import mark from '../../../assets/mark.png';
import { size, space } from '../../theme/tokens';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';

export interface GreetingProps {
  heading: string;
  body: string;
  /** A link or note under the words. */
  aside?: ReactNode;
}

export function Greeting({ heading, body, aside }: GreetingProps) {
  return (
    <Stack gap="xs">
      <Image aria-hidden alt="" source={mark} style={styles.mark} />
      <Words kind="heading" role="heading" aria-level={2} centered>
        {heading}
      </Words>
      <Words tone="soft" centered>
        {body}
      </Words>
      {aside}
    </Stack>
  );
}

const styles = StyleSheet.create({
  mark: { width: size.medallion, height: size.medallion, alignSelf: 'center', marginVertical: space.sm },
});
