import type { KeyboardEvent } from 'react';

/** Or in a browser a held key would skip stop after stop, or send a wrong password many times. */
export function ignoreHeldEnter(event: KeyboardEvent) {
  if (event.repeat && event.key === 'Enter') event.preventDefault();
}
