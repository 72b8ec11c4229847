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
import { useMemo, useState } from 'react';
import type { RouteDetail } from './useRouteDetail';
import { useRouteEditor } from './useRouteEditor';

export interface DoorRow {
  door: Door;
  visits: AssignmentDetail[];
  drive: Drive;
}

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

/** A route's list. `actions` stays the same object, so that rows redraw only when they change. */
export function useDoors({ route, visits }: RouteDetail, arrive: DoorActions['arrive']) {
  const edit = useRouteEditor(route.id);
  const [selectedId, select] = useState<string | null>(null);
  const [sheet, setSheet] = useState<DoorSheet>();

  const rows = useMemo(
    () =>
      withDrives(doorsOf(route)).map((row): DoorRow => ({
        ...row,
        visits: visitsAt(row.door, visits),
      })),
    [route, visits],
  );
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
