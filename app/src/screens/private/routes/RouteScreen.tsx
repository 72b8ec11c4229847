import {
  doorsOf,
  isUnfinished,
  toMarkStops,
  toMoveDoor,
  toReorder,
  visitIdsOf,
  visitsAt,
  withDrives,
} from '@porchlight/domain';
import type { Door, Route } from '@porchlight/domain';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Banner, InlineEmpty } from '../../../components/common';
import { AddStopsSheet } from '../../../components/routes/AddStopsSheet';
import type { DoorActions, DoorRow, RouteMode } from '../../../components/routes/DoorCard';
import { DoorMenu, type DoorSheet } from '../../../components/routes/DoorMenu';
import { MapBesideList } from '../../../components/routes/MapBesideList';
import { NextStopCard } from '../../../components/routes/NextStopCard';
import { RouteEnds } from '../../../components/routes/RouteEnds';
import { RouteMenu } from '../../../components/routes/RouteMenu';
import { RouteStateButton } from '../../../components/routes/RouteStateButton';
import { RouteSummary } from '../../../components/routes/RouteSummary';
import { RouteTools } from '../../../components/routes/RouteTools';
import { StopList, type StopListHandle } from '../../../components/routes/StopList';
import { useOptimizer } from '../../../hooks/routes/useOptimizer';
import type { RouteDetail } from '../../../hooks/routes/useRouteDetail';
import { useRouteEditor } from '../../../hooks/routes/useRouteEditor';
import { DetailPage } from '../../../layouts';

interface RouteScreenProps extends RouteDetail {
  readOnly: boolean;
  onArrive: (door: Door) => void;
  onImport: () => void;
  onOpenAssignment: (id: string) => void;
  onDeleted: () => void;
}

function modeOf(route: Route, readOnly: boolean): RouteMode {
  if (readOnly || !isUnfinished(route)) return 'reading';
  return route.state === 'draft' ? 'planning' : 'driving';
}

function rowsOf({ route, visits }: RouteDetail): DoorRow[] {
  return withDrives(doorsOf(route, visits)).map((row) => ({
    ...row,
    visits: visitsAt(row.door, visits),
  }));
}

export function RouteScreen({
  route,
  visits,
  readOnly,
  onArrive,
  onImport,
  onOpenAssignment,
  onDeleted,
}: RouteScreenProps) {
  const edit = useRouteEditor(route.id);
  const optimizer = useOptimizer({ route, visits });
  const list = useRef<StopListHandle>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [sheet, setSheet] = useState<DoorSheet | 'add'>();

  const mode = modeOf(route, readOnly);
  const rows = useMemo(() => rowsOf({ route, visits }), [route, visits]);
  const rowWith = (id: string | null) =>
    rows.find(({ door }) => door.some(({ assignmentId }) => assignmentId === id));
  const selected = rowWith(selectedId);
  const next = rows.find(({ door }) => mode === 'driving' && door[0].state === 'pending');
  const nextId = next?.door[0].assignmentId;
  useEffect(() => list.current?.scrollTo(), [nextId]);

  const actions = useMemo(
    (): DoorActions => ({
      select: ([stop]) => setSelectedId(stop.assignmentId),
      openMenu([stop]) {
        setSelectedId(stop.assignmentId);
        setSheet('menu');
      },
      arrive: onArrive,
      mark: (door, state) => edit(() => toMarkStops(door, state)),
      move: ([stop], by) => edit((latest, all) => toMoveDoor(latest, stop.assignmentId, by, all)),
    }),
    [edit, onArrive],
  );

  function findStop(id: string) {
    setSelectedId(id);
    list.current?.scrollTo(rowWith(id));
  }

  return (
    <DetailPage
      title={route.name}
      action={mode !== 'reading' && <RouteMenu route={route} onDeleted={onDeleted} />}
      footer={mode !== 'reading' && !next && <RouteStateButton route={route} />}
    >
      <MapBesideList route={route} selectedId={selectedId} onSelect={findStop}>
        <StopList
          ref={list}
          rows={rows}
          mode={mode}
          selected={selected}
          actions={actions}
          onReorder={(doors) =>
            edit((latest) => toReorder(latest, visitIdsOf(doors.flat()), visits))
          }
          header={
            <>
              {next && <NextStopCard key={nextId} row={next} actions={actions} />}
              {mode === 'driving' && !next && (
                <Banner tone="success" message="Every stop is done or skipped." />
              )}
              <RouteSummary route={route} />
              {mode !== 'reading' && (
                <RouteTools
                  route={route}
                  optimizer={optimizer}
                  onAdd={() => setSheet('add')}
                  onImport={onImport}
                />
              )}
              {rows.length === 0 && (
                <InlineEmpty
                  message={
                    mode === 'reading'
                      ? 'This route has no stops.'
                      : 'No stops yet. Add some of your open visits, or import a CSV file.'
                  }
                />
              )}
            </>
          }
          footer={
            <>
              <RouteEnds route={route} editable={mode !== 'reading'} />
              {next && <RouteStateButton route={route} />}
            </>
          }
        />
      </MapBesideList>
      {sheet === 'add' && (
        <AddStopsSheet route={route} visits={visits} onClose={() => setSheet(undefined)} />
      )}
      {sheet && sheet !== 'add' && selected && (
        <DoorMenu
          row={selected}
          rows={rows}
          mode={mode}
          actions={actions}
          sheet={sheet}
          onSheet={setSheet}
          onOpenAssignment={onOpenAssignment}
        />
      )}
    </DetailPage>
  );
}
