import { useState } from 'react';
import { Button } from '../common';

const SHOWN_AT_A_TIME = 100;

/** The first few of what may be thousands, and a button for more while there are any. */
export function useShowMore<Item>(items: Item[], shownAtFirst: number) {
  const [limit, setLimit] = useState(shownAtFirst);
  const next = Math.min(items.length - limit, SHOWN_AT_A_TIME);
  const moreButton = next > 0 && (
    <Button small look="link" label={`Show ${next} more`} onPress={() => setLimit(limit + next)} />
  );
  return { shown: items.slice(0, limit), moreButton };
}
