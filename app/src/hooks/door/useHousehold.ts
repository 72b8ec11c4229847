import { householdVisit, othersAtDoor, type AssignmentDetail } from '@porchlight/domain';
import { useWork } from '../useClient';

/** The visits at one door as one, with the warnings on every child there whom the advocate holds. */
export function useHousehold(visits: AssignmentDetail[], routeId = '') {
  const caseload = useWork((work) => work.assignments);
  const route = useWork((work) => work.routes.get(routeId));
  return visits[0] && householdVisit(visits, othersAtDoor(visits[0], caseload.values(), route));
}
