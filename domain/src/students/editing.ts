import { householdKey, isSameHome, withoutUndefined, withoutUnit } from '../common';
import type { MaybePoint, Point } from '../geo';
import type { Student, StudentChanges, StudentInput } from './types';

type Pin = MaybePoint & Pick<Student, 'pinPlaced'>;

const foundPin = (located: Point | null): Pin => ({
  lat: located?.lat ?? null,
  lng: located?.lng ?? null,
  pinPlaced: false,
});

function placedPin({ lat, lng }: StudentChanges): Pin | undefined {
  if (typeof lat === 'number' && typeof lng === 'number') return { lat, lng, pinPlaced: true };
}

/** The pin that the changes leave, or nothing when it has to be looked up from the address. */
function settledPin(student: Student, changes: StudentChanges): Pin | undefined {
  const { lat, lng, pinPlaced } = student;
  const { address = student.address } = changes;
  // A placed pin outlasts a city or ZIP code that comes or goes, and a unit that is added.
  const keepsPin =
    pinPlaced && [address, withoutUnit(address)].some((one) => isSameHome(student.address, one));
  const moved = householdKey(address) !== householdKey(student.address) && !keepsPin;
  // A whole record sent back with a new address still carries the old home's pin.
  const carriedOver = moved && changes.lat === lat && changes.lng === lng;
  if (changes.lat !== undefined && !carriedOver) return placedPin(changes);
  return moved || lat === null ? undefined : { lat, lng, pinPlaced };
}

/** The address to look up before `changeStudent`, or an empty one if its pin is settled. */
export function addressToLocate(student: Student, changes: StudentChanges): string {
  return settledPin(student, changes) ? '' : (changes.address ?? student.address);
}

export function newStudent(
  input: StudentInput,
  origin: Pick<Student, 'id' | 'districtId' | 'createdBy'>,
  located: Point | null,
): Student {
  return {
    homeLanguage: '',
    contacts: [],
    safetyNote: null,
    ...withoutUndefined(input),
    ...origin,
    ...(placedPin(input) ?? foundPin(located)),
    proposals: [],
    version: 1,
  };
}

export function changeStudent(
  student: Student,
  changes: StudentChanges,
  located: Point | null,
): Student {
  return {
    ...student,
    ...withoutUndefined(changes),
    ...(settledPin(student, changes) ?? foundPin(located)),
    version: student.version + 1,
  };
}
