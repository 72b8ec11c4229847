import type { ChangeEntity } from '@porchlight/domain';
import { Text, type IconName } from '../common';
import { Quote } from './NoticeCard';

const ICONS: Partial<Record<ChangeEntity, IconName>> = {
  attempt: 'document-text-outline',
  revision: 'create-outline',
  pin: 'locate-outline',
  proposal: 'home-outline',
};

export const iconOfChange = (entity: ChangeEntity) => ICONS[entity] ?? 'map-outline';

export function ChangeLines({ lines }: { lines: string[] }) {
  if (lines.length === 0) return null;
  return (
    <Quote>
      {lines.map((line, index) => (
        <Text key={index} variant="secondary" selectable>
          {line}
        </Text>
      ))}
    </Quote>
  );
}
