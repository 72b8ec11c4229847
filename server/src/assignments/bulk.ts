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
} from '@porchlight/domain';
import type { Caller, Context } from '../context';
import { write, type Writing } from '../writing/write';
import { findAssignments } from './load';
import { saveAssignments, type AssignmentUpdate } from './save';
import { auditOfEdit, getActiveAdvocate, startCreating } from './service';

// A write holds the district's lock, and advocates' saves wait behind it.
const RECORDS_PER_WRITE = 100;

function resultOf(id: string, attempt: () => Omit<BulkResult, 'id'>): BulkResult {
  try {
    return { id, ...attempt() };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { id, status: error.status, error: error.body };
  }
}

async function createChunk(writing: Writing, inputs: Required<AssignmentInput>[]) {
  const creating = await startCreating(writing, inputs);
  const results = inputs.map((input) =>
    resultOf(input.id, () => ({
      status: 201,
      studentName: studentName(creating.add(input).student),
    })),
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
    const result = resultOf(id, () => {
      if (!before) throw refuse.notFound('assignment');
      const asked = bulkEditOf(before, changes);
      if (!asked) return { status: 200, unchanged: true };
      const edit = { ...asked, version: version ?? before.version };
      const after = editAssignment(before, edit, { advocate }, writing);
      writing.audit(auditOfEdit(before, after));
      updates.push({ before, after });
      return { status: 200 };
    });
    return { ...result, studentName: before && studentName(before.student) };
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
