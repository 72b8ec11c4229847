import { byId, editAssignment, inChunks, isOpen, Refusal, refuse } from '@porchlight/domain';
import type { BulkEdit, BulkResult } from '@porchlight/domain';
import type { Caller, Context } from '../context';
import { write, type Writing } from '../writing/write';
import { findAssignments } from './load';
import { saveAssignments, type AssignmentUpdate } from './save';
import { auditOfEdit, getActiveAdvocate } from './service';

// A write holds the district's lock, and advocates' saves wait behind it.
const RECORDS_PER_WRITE = 100;

async function editChunk(writing: Writing, { assignments, changes }: BulkEdit) {
  const { visible } = writing;
  const { close, ...fields } = changes;
  const receiver = fields.advocateId && (await getActiveAdvocate(visible, fields.advocateId));
  const found = byId(
    await findAssignments(visible, { id: { in: assignments.map(({ id }) => id) } }),
  );
  const updates: AssignmentUpdate[] = [];
  const results = assignments.map(({ id, version }): BulkResult => {
    try {
      const before = found.get(id);
      if (!before) throw refuse.notFound('assignment');
      const advocate = receiver || { id: before.advocateId, name: before.advocateName };
      const status = close && (isOpen(before) ? 'pending_closed' : 'completed_closed');
      const after = editAssignment(
        before,
        { ...fields, status, version: version ?? before.version },
        { student: before.student, advocate },
        writing,
      );
      writing.audit(auditOfEdit(before, after));
      updates.push({ before, after });
      return { id, status: 200 };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { id, status: error.status, error: error.body };
    }
  });
  return { results, routeIds: await saveAssignments(writing, updates) };
}

/** Makes one change to many assignments. One that refuses it does not hold up the rest. */
export async function editMany(
  context: Context,
  caller: Caller,
  { assignments, changes }: BulkEdit,
): Promise<BulkResult[]> {
  const results: BulkResult[] = [];
  const routeIds: string[] = [];
  for (const chunk of inChunks([...byId(assignments).values()], RECORDS_PER_WRITE)) {
    const done = await write(context, caller, (writing) =>
      editChunk(writing, { assignments: chunk, changes }),
    );
    results.push(...done.results);
    routeIds.push(...done.routeIds);
  }
  await context.geo.addRoadLegs(caller.district.id, routeIds);
  return results;
}
