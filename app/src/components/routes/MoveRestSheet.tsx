import {
  countOf,
  nextWeekday,
  pendingStops,
  routeDateSchema,
  toMoveRest,
  type Route,
} from '@porchlight/domain';
import { useState } from 'react';
import { useRouteEditor } from '../../hooks/routes/useRouteEditor';
import { useClient } from '../../hooks/useClient';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useToday } from '../../hooks/useToday';
import { Button, DateField, Text, toast } from '../common';
import { FormSheet } from '../modals';
import { nameOn, shortDay } from './wording';

export function MoveRestSheet({ route, onClose }: { route: Route; onClose: () => void }) {
  const client = useClient();
  const edit = useRouteEditor(route.id);
  const today = useToday();
  const [id] = useState(() => client.newId());
  const [left] = useState(pendingStops(route).length);
  const rest = countOf(left, 'stop');
  const initial = { date: nextWeekday(route.date > today ? route.date : today) };
  const form = useSchemaForm(routeDateSchema, initial, async ({ date }) => {
    await edit((latest) => toMoveRest(latest, { id, date, name: nameOn(date, latest) }));
    onClose();
    toast.success(`${rest} moved to ${shortDay(date)}`);
  });
  return (
    <FormSheet title="Move the rest" form={form} submitLabel={`Move ${rest}`} onClose={onClose}>
      <Text color="muted">
        {left === route.stops.length
          ? 'No stop is finished yet, so the whole route moves.'
          : 'What is left becomes a new draft route, and you can complete this one.'}
      </Text>
      <DateField label="Date" {...form.field('date')} />
    </FormSheet>
  );
}

export function MoveRestButton({ route }: { route: Route }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        small
        look="secondary"
        icon="calendar-outline"
        label="Move the rest to another day"
        onPress={() => setOpen(true)}
      />
      {open && <MoveRestSheet route={route} onClose={() => setOpen(false)} />}
    </>
  );
}
