import {
  assignmentFields,
  field,
  matchReferrals,
  proposeSplit,
  refuse,
  suggestedDueDate,
  workKey,
} from '@porchlight/domain';
import type {
  AssignmentType,
  OpenWork,
  Problem,
  Referral,
  ReferralDefaults,
  ReferralFileRow,
  TeamMember,
} from '@porchlight/domain';
import Joi from 'joi';
import { useMemo, useState } from 'react';
import { useBulkRun } from '../assignments/useBulkRun';
import { useAdvocates } from '../team/useAdvocates';
import { useClient } from '../useClient';
import { useSchemaForm } from '../useSchemaForm';
import { useToday } from '../useToday';
import type { ReferralSourcing } from './useReferralSource';

interface Choices extends ReferralDefaults {
  isSplit: boolean;
  advocateId?: string;
  /** The advocates who take no share of a split. */
  leftOut: string[];
}

interface Matched {
  referrals: Referral[];
  problems: Problem[];
  openWork: OpenWork[];
  team: TeamMember[];
}

/** What must be asked, because some row does not say. */
function gapsIn(rows: ReferralFileRow[]) {
  const someLack = (column: keyof ReferralFileRow) => rows.some((row) => !row[column]);
  return {
    type: someLack('type'),
    dueDate: someLack('dueDate'),
    reason: someLack('reason'),
    advocate: someLack('advocate'),
  };
}

const choicesSchema = (needsReason: boolean) =>
  Joi.object<Choices>({
    type: assignmentFields.type.required(),
    dueDate: assignmentFields.dueDate.required(),
    referralReason: needsReason ? assignmentFields.referralReason : Joi.any(),
    isSplit: Joi.boolean(),
    advocateId: assignmentFields.advocateId.empty(null),
    leftOut: Joi.array().items(field.id()),
  });

/** From the coordinator's choices to a preview, and from the preview to assignments. */
export function useAssignmentPlan({ source, finish }: ReferralSourcing) {
  const client = useClient();
  const { assignments } = client.services;
  const { advocates = [] } = useAdvocates();
  const { run, progress, results } = useBulkRun();
  const [matched, setMatched] = useState<Matched>();
  const [includesOpen, setIncludesOpen] = useState(false);
  // A referral keeps its id through every retry and new preview, so none can be made twice.
  const [ids] = useState(() => new Map<string, string>());
  const { rows = [], problems: unread = [] } = source ?? {};
  const gaps = gapsIn(rows);

  async function prepare({ isSplit, advocateId, leftOut, ...defaults }: Choices) {
    const team = advocates.filter(({ id }) =>
      isSplit ? !leftOut.includes(id) : id === advocateId,
    );
    if (gaps.advocate && team.length === 0) {
      throw refuse.invalid({
        [isSplit ? 'leftOut' : 'advocateId']: 'Choose who gets these referrals.',
      });
    }
    const lookup = await assignments.lookUpReferrals(
      rows.map(({ studentNumber }) => studentNumber),
    );
    const { referrals, problems } = matchReferrals(rows, lookup, advocates, defaults);
    setMatched({
      referrals,
      team,
      openWork: lookup.openWork,
      problems: [...unread, ...problems].sort((a, b) => a.line - b.line),
    });
  }
  const form = useSchemaForm(
    choicesSchema(gaps.reason),
    {
      type: 'home_visit' as AssignmentType,
      dueDate: suggestedDueDate(useToday()),
      referralReason: '',
      isSplit: true,
      advocateId: null as string | null,
      leftOut: [] as string[],
    },
    prepare,
  );

  const preview = useMemo(() => {
    if (!matched) return undefined;
    const wanted = matched.referrals.filter(({ hasOpenWork }) => includesOpen || !hasOpenWork);
    return { ...matched, planned: proposeSplit(wanted, matched.team, matched.openWork) };
  }, [matched, includesOpen]);

  async function assign() {
    const inputs = (preview?.planned ?? []).map(
      ({ student, type, advocateId, dueDate, referralReason }) => {
        const id = ids.get(workKey(student.id, type)) ?? client.newId();
        ids.set(workKey(student.id, type), id);
        return { id, studentId: student.id, advocateId, type, dueDate, referralReason };
      },
    );
    await run(inputs, assignments.createMany);
    finish();
  }
  const revise = () => setMatched(undefined);
  return { form, gaps, preview, includesOpen, setIncludesOpen, revise, assign, progress, results };
}

export type AssignmentPlan = ReturnType<typeof useAssignmentPlan>;
export type PlanPreview = NonNullable<AssignmentPlan['preview']>;
