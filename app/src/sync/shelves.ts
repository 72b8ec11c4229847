// Records are shelved by kind, academic year and the first digit of their id. So a change rewrites
// a sixteenth of one year, and a removal finds its record without an index.
import { academicYearOf, byId, isOpen, isUnfinished } from '@porchlight/domain';
import type { AssignmentDetail, Route, WorkingSet } from '@porchlight/domain';
import { dequal } from 'dequal';

export type Kind = keyof WorkingSet;
export type Shelved = AssignmentDetail | Route;

export const KINDS: Kind[] = ['assignments', 'routes'];

const shelfOf = (record: Shelved) =>
  'stops' in record
    ? `routes/${academicYearOf(record.date)}/${record.id[0]}`
    : `assignments/${record.academicYear}/${record.id[0]}`;

export function labelOf(shelf: string) {
  const [kind, year, digit] = shelf.split('/') as [Kind, string, string];
  return { kind, year, digit };
}

/** Work that is still to do. It is loaded at launch and never shed, whatever its year. */
export const isLive = (record: Shelved) =>
  'stops' in record ? isUnfinished(record) : isOpen(record) || record.followUpDate !== null;

/** The shelves that are in memory. An unchanged record, or kind of record, keeps its identity. */
export class Shelves {
  /** Those that differ from their stored copy. */
  readonly unsaved = new Set<string>();
  private readonly loaded = new Map<string, Map<string, Shelved>>();
  private readonly merged = new Map<Kind, Map<string, Shelved>>();

  get records(): WorkingSet {
    return { assignments: this.all('assignments'), routes: this.all('routes') } as WorkingSet;
  }

  get names(): string[] {
    return [...this.loaded.keys()];
  }

  has(shelf: string): boolean {
    return this.loaded.has(shelf);
  }

  contentsOf(shelf: string): Shelved[] {
    return [...(this.loaded.get(shelf)?.values() ?? [])];
  }

  /** Takes in a shelf as it is stored. */
  fill(shelf: string, stored: Shelved[]): void {
    const held = this.loaded.get(shelf);
    const records = stored.map((record) => {
      const known = held?.get(record.id);
      return known && dequal(known, record) ? known : record;
    });
    this.loaded.set(shelf, byId(records));
    this.unsaved.delete(shelf);
    this.merged.delete(labelOf(shelf).kind);
  }

  /** Which of the stored shelves must be in memory before `update`. */
  neededFor(stored: string[], kind: Kind, records: Shelved[], ids: string[]): string[] {
    const targets = new Set(records.map(shelfOf));
    const digits = new Set(ids.filter((id) => !this.all(kind).has(id)).map((id) => id[0]));
    return stored.filter((shelf) => {
      const label = labelOf(shelf);
      return targets.has(shelf) || (label.kind === kind && digits.has(label.digit));
    });
  }

  update(kind: Kind, records: Shelved[], removedIds: string[]): void {
    const shelves = this.names.filter((shelf) => shelf.startsWith(kind));
    const takeOff = (id: string, except?: string) => {
      for (const shelf of shelves) {
        if (shelf !== except && this.loaded.get(shelf)?.has(id)) this.edit(shelf).delete(id);
      }
    };
    for (const id of removedIds) takeOff(id);
    for (const record of records) {
      const shelf = shelfOf(record);
      // A route's date can move it to another year.
      if (kind === 'routes') takeOff(record.id, shelf);
      const held = this.loaded.get(shelf)?.get(record.id);
      if (!dequal(held, record)) this.edit(shelf).set(record.id, record);
    }
  }

  markUnsaved(shelves: string[]): void {
    for (const shelf of shelves) this.unsaved.add(shelf);
  }

  private edit(shelf: string): Map<string, Shelved> {
    const records = this.loaded.get(shelf) ?? new Map<string, Shelved>();
    this.loaded.set(shelf, records);
    this.unsaved.add(shelf);
    this.merged.delete(labelOf(shelf).kind);
    return records;
  }

  private all(kind: Kind): Map<string, Shelved> {
    const records =
      this.merged.get(kind) ??
      byId(this.names.flatMap((shelf) => (shelf.startsWith(kind) ? this.contentsOf(shelf) : [])));
    this.merged.set(kind, records);
    return records;
  }
}
