import { ok, today, type Actor } from './actor';

export const noAnswer = (fields = {}) => ({
  at: new Date().toISOString(),
  contactMade: false,
  notes: '',
  followUp: false,
  ...fields,
});

export const contact = (fields = {}) =>
  noAnswer({ contactMade: true, personContacted: 'Mother', absenceReason: 'illness', ...fields });

/** A district with a coordinator and an advocate, and short ways to fill it through the API. */
export async function staffedDistrict(
  id: string,
  addUser: (role: 'advocate' | 'coordinator', name?: string) => Promise<Actor>,
) {
  const [coordinator, advocate] = await Promise.all([
    addUser('coordinator', 'Casey Sample'),
    addUser('advocate', 'Avery Sample'),
  ]);
  let lastNumber = 1000;

  const addStudent = (fields = {}) =>
    ok(
      coordinator.post('/students', {
        studentNumber: String(++lastNumber),
        firstName: 'Sam',
        lastName: `Example${lastNumber}`,
        grade: 5,
        school: 'Lantern Elementary',
        guardianName: 'Pat Example',
        guardianPhone: '202-555-0100',
        address: `${lastNumber} Sample Street`,
        ...fields,
      }),
    );

  /** Makes a new student from `student`, unless given `studentId`. */
  const assign = async ({
    student,
    ...fields
  }: Record<string, unknown> & { student?: object } = {}) =>
    ok(
      coordinator.post('/assignments', {
        studentId: fields.studentId ?? (await addStudent(student)).id,
        advocateId: advocate.id,
        type: 'home_visit',
        dueDate: today(),
        referralReason: 'Absent ten days in a row',
        ...fields,
      }),
    );

  async function addRoute(
    visits: { id: string }[],
    { started = false, by = advocate, name = 'Morning round' } = {},
  ) {
    const { id, version } = await ok(by.post('/routes', { name, date: today() }));
    const stops = visits.map((visit) => ({ assignmentId: visit.id }));
    const route = await ok(by.put(`/routes/${id}/stops`, { version, stops }));
    return started ? ok(by.patch(`/routes/${id}`, { state: 'in_progress' })) : route;
  }

  /** Edits the latest version, as a coordinator who has just opened it would. */
  async function edit(assignment: { id: string }, changes: object) {
    const { version } = await ok(coordinator.get(`/assignments/${assignment.id}`));
    return coordinator.patch(`/assignments/${assignment.id}`, { version, ...changes });
  }

  return { id, coordinator, advocate, addUser, addStudent, assign, addRoute, edit };
}

export type TestDistrict = Awaited<ReturnType<typeof staffedDistrict>>;
