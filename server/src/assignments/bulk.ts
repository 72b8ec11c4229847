// Many records in one call. One that is refused gets its own result and never holds up the rest.
import { randomUUID } from 'node:crypto';
import {
  bulkEditOf,
  byId,
  editAssignment,
  inChunks,
  Refusal,
  refuse,
  studentName,
  unique,
} from '@porchlight/domain';
import type {
  AssignmentInput,
  BulkChanges,
  BulkEdit,
  BulkResult,
  BulkTarget,
  Student,
} from '@porchlight/domain';
import type { Caller, Context } from '../context';
import { write, type Writing } from '../writing/write';
import { findAssignments } from './load';
import { saveAssignments, type AssignmentUpdate } from './save';
import { auditOfEdit, getActiveAdvocate, startCreating } from './service';

// A write holds the district's lock, and advocates' saves wait behind it.
const RECORDS_PER_WRITE = 100;

type Verdict = Pick<BulkResult, 'status' | 'unchanged'>;

function resultOf(id: string, student: Student | undefined, attempt: () => Verdict): BulkResult {
  const record = { id, studentName: student && studentName(student) };
  try {
    return { ...record, ...attempt() };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { ...record, status: error.status, error: error.body };
  }
}

async function createChunk(writing: Writing, inputs: Required<AssignmentInput>[]) {
  const creating = await startCreating(writing, inputs);
  const results = inputs.map((input) =>
    resultOf(input.id, creating.students.get(input.studentId), () => {
      creating.add(input);
      return { status: 201 };
    }),
  );
  await creating.save();
  return results;
}

export async function createMany(
  context: Context,
  caller: Caller,
  inputs: AssignmentInput[],
): Promise<BulkResult[]> {
  const withIds = inputs.map(({ id = randomUUID(), ...fields }) => ({ ...fields, id }));
  const results: BulkResult[] = [];
  for (const chunk of inChunks(withIds, RECORDS_PER_WRITE)) {
    results.push(...(await write(context, caller, (writing) => createChunk(writing, chunk))));
  }
  return results;
}

async function editChunk(writing: Writing, targets: BulkTarget[], changes: BulkChanges) {
  const { visible } = writing;
  const { advocateId } = changes;
  const advocate = advocateId ? await getActiveAdvocate(visible, advocateId) : undefined;
  const found = byId(await findAssignments(visible, { id: { in: targets.map(({ id }) => id) } }));
  const updates: AssignmentUpdate[] = [];

  const results = targets.map(({ id, version }): BulkResult => {
    const before = found.get(id);
    return resultOf(id, before?.student, () => {
      if (!before) throw refuse.notFound('assignment');
      const asked = bulkEditOf(before, changes);
      if (!asked) return { status: 200, unchanged: true };
      const edit = { ...asked, version: version ?? before.version };
      const after = editAssignment(before, edit, { advocate }, writing);
      writing.audit(auditOfEdit(before, after));
      updates.push({ before, after });
      return { status: 200 };
    });
  });
  return { results, routeIds: await saveAssignments(writing, updates) };
}

export async function editMany(
  context: Context,
  caller: Caller,
  { assignments, changes }: BulkEdit,
): Promise<BulkResult[]> {
  const done = [];
  for (const chunk of inChunks([...byId(assignments).values()], RECORDS_PER_WRITE)) {
    done.push(await write(context, caller, (writing) => editChunk(writing, chunk, changes)));
  }
  await context.geo.addRoadLegs(
    caller.district.id,
    unique(done.flatMap(({ routeIds }) => routeIds)),
  );
  return done.flatMap(({ results }) => results);
}
