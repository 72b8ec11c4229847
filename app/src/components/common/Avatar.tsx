import clsx from 'clsx';
import { Box } from '../../platform/plain';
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
    <Box
      aria-hidden
      className={clsx(
        'items-center justify-center rounded-full bg-accent-tint',
        large ? 'h-[128px] w-[128px]' : 'h-[48px] w-[48px]',
      )}
    >
      <Text variant={large ? 'hero' : 'title'} color="accent" maxFontSizeMultiplier={1}>
        {initialsOf(name)}
      </Text>
    </Box>
  );
}
