import { countOf, isOverdue, routeDateSchema, toCreateRoute } from '@porchlight/domain';
import { useState } from 'react';
import { useDayPlan } from '../../hooks/routes/useDayPlan';
import { useClient } from '../../hooks/useClient';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useToday } from '../../hooks/useToday';
import { Box, DateField, Field, InlineEmpty, Segments, Text } from '../common';
import { FormSheet } from '../modals';
import { VisitLines } from './VisitLines';
import { suggestedName } from './wording';

const SIZES = [5, 8, 12, 20].map((value) => ({ value, label: String(value) }));
const USUAL_SIZE = 8;

interface PlanDaySheetProps {
  onCreated: (route: { id: string }) => void;
  onClose: () => void;
}

export function PlanDaySheet({ onCreated, onClose }: PlanDaySheetProps) {
  const client = useClient();
  const today = useToday();
  const [id] = useState(() => client.newId());
  const [size, setSize] = useState(USUAL_SIZE);
  const { visits, isOrdered, planned } = useDayPlan(size);
  const overdue = visits.filter((visit) => isOverdue(visit, today)).length;

  const form = useSchemaForm(routeDateSchema, { date: today }, async ({ date }) => {
    const stops = visits.map((visit) => ({ assignmentId: visit.id }));
    await client.save(toCreateRoute({ id, date, name: suggestedName(date) }, stops));
    onClose();
    onCreated({ id });
  });
  const obstacle =
    visits.length === 0 ? 'There is nothing to plan.' : !isOrdered && 'Finding the shortest order…';
  return (
    <FormSheet
      title="Plan my day"
      form={form}
      submitLabel="Create route"
      disabledBecause={obstacle || null}
      onClose={onClose}
    >
      <Field label="How many visits?">
        <Segments label="How many visits?" options={SIZES} value={size} onChange={setSize} />
      </Field>
      <DateField label="Date" {...form.field('date')} />
      {visits.length === 0 ? (
        <InlineEmpty message="You have no open home visits that are not on a route already." />
      ) : (
        <Text variant="secondary" color="muted">
          {`${countOf(visits.length, 'visit')}, ${overdue} overdue. The most overdue are chosen first, then their neighbors.`}
        </Text>
      )}
      {visits.map((visit, index) => (
        <Box key={visit.id} className="flex-row gap-3">
          <Text variant="title" color="accent" className="min-w-6 text-center">
            {isOrdered ? index + 1 : ''}
          </Text>
          <VisitLines visit={visit} today={today} plannedOn={planned.get(visit.id)} />
        </Box>
      ))}
    </FormSheet>
  );
}
