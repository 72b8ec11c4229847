import { isPlainDate, routeSchema, toCreateRoute } from '@porchlight/domain';
import type { Route, RouteInput, StopInput } from '@porchlight/domain';
import { useState } from 'react';
import { useClient } from '../../hooks/useClient';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useToday } from '../../hooks/useToday';
import { DateField, TextField } from '../common';
import { FormSheet } from '../modals';
import { nameOn, suggestedName } from './wording';

interface RouteFormSheetProps {
  title: string;
  submitLabel: string;
  initial: RouteInput;
  onSave: (details: RouteInput) => Promise<void>;
  onClose: () => void;
}

function RouteFormSheet({ initial, onSave, ...sheet }: RouteFormSheetProps) {
  const form = useSchemaForm(routeSchema, initial, onSave);
  const [lastWholeDate, setLastWholeDate] = useState(initial.date);

  function changeDate(date: string) {
    if (!isPlainDate(date)) return form.set({ date });
    setLastWholeDate(date);
    form.set({ date, name: nameOn(date, { name: form.values.name, date: lastWholeDate }) });
  }
  return (
    <FormSheet form={form} {...sheet}>
      <TextField
        label="Name"
        selectTextOnFocus
        onSubmitEditing={form.submit}
        {...form.field('name')}
      />
      <DateField label="Date" {...form.field('date')} onChange={changeDate} />
    </FormSheet>
  );
}

interface NewRouteSheetProps {
  stops?: StopInput[];
  onCreated: (route: Required<RouteInput>) => void;
  onClose: () => void;
}

export function NewRouteSheet({ stops, onCreated, onClose }: NewRouteSheetProps) {
  const client = useClient();
  const today = useToday();
  const [id] = useState(() => client.newId());

  async function create(details: RouteInput) {
    const route = { ...details, id };
    await client.save(toCreateRoute(route, stops));
    onClose();
    onCreated(route);
  }
  return (
    <RouteFormSheet
      title="New route"
      submitLabel="Create route"
      initial={{ name: suggestedName(today), date: today }}
      onSave={create}
      onClose={onClose}
    />
  );
}

export function EditRouteSheet({ route, onClose }: { route: Route; onClose: () => void }) {
  const client = useClient();
  async function save({ name, date }: RouteInput) {
    await client.save([{ entity: 'routeDetails', payload: { routeId: route.id, name, date } }]);
    onClose();
  }
  return (
    <RouteFormSheet
      title="Name and date"
      submitLabel="Save"
      initial={{ name: route.name, date: route.date }}
      onSave={save}
      onClose={onClose}
    />
  );
}
