import clsx from 'clsx';
import { View } from 'react-native';
import { Text } from './Text';

function initialsOf(name: string): string {
  const [first, ...rest] = name.trim().split(/\s+/);
  return [first, rest.at(-1)]
    .map((word = '') => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

export function Avatar({ name, large }: { name: string; large?: boolean }) {
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center rounded-full bg-accent-tint',
        large ? 'h-32 w-32' : 'h-12 w-12',
      )}
    >
      <Text variant={large ? 'hero' : 'title'} color="accent" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}
