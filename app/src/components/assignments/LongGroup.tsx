import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Group, Icon, RowText } from '../common';

const ICONS = { success: 'checkmark-circle', warning: 'warning', danger: 'alert-circle' } as const;

interface LongGroupProps {
  title?: string;
  /** Above the rows, inside the card. */
  header?: ReactNode;
  rows: { label: string; detail?: string }[];
  tone?: keyof typeof ICONS;
  shownAtFirst?: number;
}

const SHOWN_AT_A_TIME = 100;

/** A Group that may have thousands of rows, or none: it shows a few, and more when asked. */
export function LongGroup({ title, header, rows, tone, shownAtFirst = 5 }: LongGroupProps) {
  const [limit, setLimit] = useState(shownAtFirst);
  if (rows.length === 0) return null;
  const next = Math.min(rows.length - limit, SHOWN_AT_A_TIME);
  return (
    <Group title={title && `${title} (${rows.length.toLocaleString('en-US')})`}>
      {header}
      {rows.slice(0, limit).map((row, index) => (
        <View key={index} className="flex-row items-center gap-3 py-2.5">
          {tone && <Icon name={ICONS[tone]} color={tone} />}
          <RowText {...row} />
        </View>
      ))}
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
