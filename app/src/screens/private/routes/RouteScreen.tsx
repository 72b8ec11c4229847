import { isUnfinished, type Door, type Route } from '@porchlight/domain';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Banner, InlineEmpty } from '../../../components/common';
import { AddStopsSheet } from '../../../components/routes/AddStopsSheet';
import type { RouteMode } from '../../../components/routes/DoorCard';
import { DoorMenu } from '../../../components/routes/DoorMenu';
import { MapBesideList } from '../../../components/routes/MapBesideList';
import { MoveRestButton } from '../../../components/routes/MoveRestSheet';
import { NextStopCard } from '../../../components/routes/NextStopCard';
import { RouteEnds } from '../../../components/routes/RouteEnds';
import { RouteMenu } from '../../../components/routes/RouteMenu';
import { RouteStateButton } from '../../../components/routes/RouteStateButton';
import { RouteSummary } from '../../../components/routes/RouteSummary';
import { RouteTools } from '../../../components/routes/RouteTools';
import { StopList, type StopListHandle } from '../../../components/routes/StopList';
import { useDoors } from '../../../hooks/routes/useDoors';
import { useOptimizer } from '../../../hooks/routes/useOptimizer';
import type { RouteDetail } from '../../../hooks/routes/useRouteDetail';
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

export function RouteScreen({
  route,
  visits,
  readOnly,
  onArrive,
  onImport,
  onOpenAssignment,
  onDeleted,
}: RouteScreenProps) {
  const optimizer = useOptimizer(route);
  const { rows, selected, selectedId, select, sheet, setSheet, actions } = useDoors(
    { route, visits },
    onArrive,
  );
  const [adding, setAdding] = useState(false);
  const list = useRef<StopListHandle>(null);

  const mode = modeOf(route, readOnly);
  const next = rows.find(({ door }) => mode === 'driving' && door[0].state === 'pending');
  const nextId = next?.door[0].assignmentId;
  useEffect(() => list.current?.scrollTo(null), [nextId]);

  const findStop = useCallback(
    (id: string) => {
      select(id);
      list.current?.scrollTo(id);
    },
    [select],
  );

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
          header={
            <>
              {next && <NextStopCard row={next} actions={actions} />}
              {mode === 'driving' && !next && (
                <Banner tone="success" message="Every stop is done or skipped." />
              )}
              <RouteSummary route={route} />
              {mode !== 'reading' && (
                <RouteTools
                  route={route}
                  optimizer={optimizer}
                  onAdd={() => setAdding(true)}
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
              {next && <MoveRestButton route={route} />}
              {next && <RouteStateButton route={route} />}
            </>
          }
        />
      </MapBesideList>
      {adding && <AddStopsSheet route={route} visits={visits} onClose={() => setAdding(false)} />}
      {sheet && selected && (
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
