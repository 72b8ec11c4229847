import {
  countOf,
  foldText,
  MAX_STOPS,
  openVisitsByDueDate,
  searchWords,
  stopFor,
  studentSearchText,
  toAddStops,
} from '@porchlight/domain';
import { useMemo, useState } from 'react';
import { usePlannedVisits } from '../../hooks/routes/useOwnRoutes';
import type { RouteDetail } from '../../hooks/routes/useRouteDetail';
import { useRouteEditor } from '../../hooks/routes/useRouteEditor';
import { messageOf } from '../../hooks/useSchemaForm';
import { useToday } from '../../hooks/useToday';
import { Banner, Box, Button, InlineEmpty, SearchField, Tick, Touchable } from '../common';
import { Sheet } from '../modals';
import { VisitLines } from './VisitLines';

const ROWS_AT_A_TIME = 25;

export function AddStopsSheet({ route, visits, onClose }: RouteDetail & { onClose: () => void }) {
  const edit = useRouteEditor(route.id);
  const today = useToday();
  const planned = usePlannedVisits(route.id);
  const [search, setSearch] = useState('');
  const [shownCount, setShownCount] = useState(ROWS_AT_A_TIME);
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const [failure, setFailure] = useState<string>();

  const open = useMemo(
    () =>
      openVisitsByDueDate(visits.values())
        .filter(({ id }) => !stopFor(route, id))
        .sort((a, b) => Number(planned.has(a.id)) - Number(planned.has(b.id)))
        .map((visit) => ({
          visit,
          text: `${studentSearchText(visit.student)} ${foldText(visit.student.address)}`,
        })),
    [route, visits, planned],
  );
  const words = searchWords(search);
  const found = open.filter(({ text }) => words.every((word) => text.includes(word)));
  // A visit can be closed or reassigned while the sheet is open.
  const chosenIds = tickedIds.filter((id) => open.some(({ visit }) => visit.id === id));
  const excess = route.stops.length + chosenIds.length - MAX_STOPS;
  const twice = chosenIds.filter((id) => planned.has(id)).length;

  const toggle = (id: string) =>
    setTickedIds((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));

  function add() {
    const stops = chosenIds.map((assignmentId) => ({ assignmentId }));
    return edit((latest) => toAddStops(latest, stops, visits)).then(onClose, (error) =>
      setFailure(messageOf(error)),
    );
  }

  const footer = open.length > 0 && (
    <>
      <Banner message={failure} />
      {twice > 0 && (
        <Banner
          tone="warning"
          message={`${countOf(twice, 'visit is', 'visits are')} already on another route.`}
        />
      )}
      <Button
        label={
          chosenIds.length > 0 ? `Add ${countOf(chosenIds.length, 'stop')}` : 'Choose visits to add'
        }
        disabled={chosenIds.length === 0}
        disabledBecause={
          excess > 0 ? `A route holds ${MAX_STOPS} stops. Leave out ${excess}.` : null
        }
        onPress={add}
      />
    </>
  );
  return (
    <Sheet title="Add stops" onClose={onClose} footer={footer}>
      {open.length > 0 && (
        <SearchField
          label="Search open visits"
          placeholder="Name, ID or street"
          value={search}
          onChange={setSearch}
        />
      )}
      {found.length === 0 && (
        <InlineEmpty
          message={
            open.length > 0
              ? 'No open visit matches. Try fewer letters.'
              : 'You have no other open home visits.'
          }
        />
      )}
      <Box>
        {found.slice(0, shownCount).map(({ visit }) => (
          <Touchable
            key={visit.id}
            role="checkbox"
            aria-checked={chosenIds.includes(visit.id)}
            onPress={() => toggle(visit.id)}
            className="flex-row items-center gap-3 border-b border-line py-2.5"
          >
            <Tick checked={chosenIds.includes(visit.id)} />
            <VisitLines visit={visit} today={today} plannedOn={planned.get(visit.id)} />
          </Touchable>
        ))}
      </Box>
      {found.length > shownCount && (
        <Button
          small
          look="tinted"
          label="Show more"
          onPress={() => setShownCount(shownCount + ROWS_AT_A_TIME)}
        />
      )}
    </Sheet>
  );
}
