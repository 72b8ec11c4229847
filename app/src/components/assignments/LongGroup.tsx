import { useState, type ReactNode } from 'react';
import { Button, Group } from '../common';

interface LongGroupProps<Item> {
  title?: string;
  items: Item[];
  row: (item: Item, index: number) => ReactNode;
}

const AT_FIRST = 5;
const AT_A_TIME = 100;

/** A Group that may have thousands of rows, or none: it shows a few, and more when asked. */
export function LongGroup<Item>({ title, items, row }: LongGroupProps<Item>) {
  const [limit, setLimit] = useState(AT_FIRST);
  if (items.length === 0) return null;
  const next = Math.min(items.length - limit, AT_A_TIME);
  return (
    <Group title={title && `${title} (${items.length.toLocaleString('en-US')})`}>
      {items.slice(0, limit).map(row)}
      {next > 0 && (
        <Button
          small
          look="link"
          label={`Show ${next} more`}
          onPress={() => setLimit(limit + next)}
        />
      )}
    </Group>
  );
}
