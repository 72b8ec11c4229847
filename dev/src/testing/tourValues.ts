import { DEMO_LOGINS } from '../seed/demoDistricts';
import { ok, signInAt } from './actor';

/** What the page tour's `{names}` stand for in the demo district at this server. */
export async function tourValues(baseUrl: string) {
  const [advocate, coordinator] = await Promise.all(
    [DEMO_LOGINS.advocate, DEMO_LOGINS.coordinator].map(({ email, password }) =>
      signInAt(baseUrl, email, password),
    ),
  );
  const itemsOf = async (actor, path) => (await ok(actor.get(path))).items;
  const openVisits = '/assignments?status=assigned&type=home_visit';
  const visits = await itemsOf(advocate, openVisits);
  const tried = visits.find(({ attempts }) => attempts.length > 0);
  return {
    ...Object.fromEntries((await itemsOf(advocate, '/routes')).map(({ state, id }) => [state, id])),
    listed: visits[0].student.lastName,
    tried: tried.id,
    attempt: tried.attempts[0].id,
    reason: tried.referralReason,
    student: tried.studentId,
    guardian: tried.student.guardianName,
    firstInDistrict: (await itemsOf(coordinator, openVisits))[0].student.lastName,
    firstStudent: (await itemsOf(coordinator, '/students'))[0].lastName,
  };
}
