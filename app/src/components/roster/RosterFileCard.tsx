import { countOf, rosterSystemOf } from '@porchlight/domain';
import type { RosterFile } from '../../hooks/roster/useRosterFile';
import { Button, Group, GroupRow, type ButtonProps } from '../common';

interface RosterFileCardProps {
  file: RosterFile;
  action: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function RosterFileCard({ file: { name, table }, action }: RosterFileCardProps) {
  const system = rosterSystemOf(table);
  const rows = countOf(table.rows.length + table.problems.length, 'row');
  return (
    <Group>
      <GroupRow
        icon="document-text-outline"
        label={name}
        detail={system ? `${rows} from ${system}` : rows}
        trailing={<Button small look="link" {...action} />}
      />
    </Group>
  );
}
