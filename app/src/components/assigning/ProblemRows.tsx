import type { Problem } from '@porchlight/domain';
import { LongGroup } from '../assignments/LongGroup';

export function ProblemRows({ problems }: { problems: Problem[] }) {
  return (
    <LongGroup
      title="Rows left out"
      tone="danger"
      rows={problems.map(({ line, message }) => ({ label: `Line ${line}`, detail: message }))}
    />
  );
}
