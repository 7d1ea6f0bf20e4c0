import { View } from 'react-native';
import { size } from '../theme/tokens';
import { Disc } from './Disc';

function initialsOf(name: string): string {
  const [first = '', ...rest] = name.split(/\s+/).flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? []);
  return `${first}${rest.at(-1) ?? ''}`.toUpperCase();
}

export function Avatar({ name, large }: { name: string; large?: boolean }) {
  return (
    <View aria-hidden>
      <Disc text={initialsOf(name)} diameter={large ? size.medallion : size.touch} />
    </View>
  );
}
