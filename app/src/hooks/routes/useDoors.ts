import {
  doorsOf,
  toMarkStops,
  toMoveDoor,
  toReorder,
  visitIdsOf,
  visitsAt,
  withDrives,
} from '@porchlight/domain';
import type { AssignmentDetail, Door, Drive } from '@porchlight/domain';
import { dequal } from 'dequal';
import { useMemo, useState } from 'react';
import type { RouteDetail } from './useRouteDetail';
import { useRouteEditor } from './useRouteEditor';

export interface DoorRow {
  door: Door;
  visits: AssignmentDetail[];
  drive: Drive;
}

export const keyOfRow = ({ door }: DoorRow) => door[0].assignmentId;

export const holds = ({ door }: DoorRow, id: string | null) =>
  door.some(({ assignmentId }) => assignmentId === id);

export interface DoorActions {
  select: (door: Door) => void;
  openMenu: (door: Door) => void;
  arrive: (door: Door) => void;
  mark: (door: Door, state: 'skipped' | 'pending') => Promise<void>;
  move: (door: Door, by: -1 | 1) => Promise<void>;
  reorder: (doors: Door[]) => Promise<void>;
}

/** What is open for the selected door. */
export type DoorSheet = 'menu' | 'address' | 'pin';

/** Any change remakes every stop of the route, so a row that looks the same stays the same object. */
function useRows({ route, visits }: RouteDetail): DoorRow[] {
  const [last, setLast] = useState<RouteDetail & { rows: DoorRow[] }>();
  if (last?.route === route && last.visits === visits) return last.rows;
  const known = new Map(last?.rows.map((row) => [keyOfRow(row), row]));
  const rows = withDrives(doorsOf(route)).map(({ door, drive }) => {
    const row = { door, drive, visits: visitsAt(door, visits) };
    const before = known.get(keyOfRow(row));
    return before && dequal(before, row) ? before : row;
  });
  setLast({ route, visits, rows });
  return rows;
}

/** A route's list. `actions` stays the same object, so that rows redraw only when they change. */
export function useDoors({ route, visits }: RouteDetail, arrive: DoorActions['arrive']) {
  const edit = useRouteEditor(route.id);
  const [selectedId, select] = useState<string | null>(null);
  const [sheet, setSheet] = useState<DoorSheet>();

  const rows = useRows({ route, visits });
  const selected = rows.find((row) => holds(row, selectedId));

  const actions = useMemo(
    (): DoorActions => ({
      select: ([stop]) => select(stop.assignmentId),
      openMenu([stop]) {
        select(stop.assignmentId);
        setSheet('menu');
      },
      arrive(door) {
        select(null);
        arrive(door);
      },
      mark: (door, state) => edit(() => toMarkStops(door, state)),
      move: ([stop], by) => edit((latest) => toMoveDoor(latest, stop.assignmentId, by)),
      reorder: (doors) => edit((latest) => toReorder(latest, visitIdsOf(doors.flat()))),
    }),
    [edit, arrive],
  );
  return { rows, selected, selectedId, select, sheet, setSheet, actions };
}
