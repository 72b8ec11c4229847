import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ok } from '@porchlight/dev/testing';
import { onBothStores } from '@porchlight/dev/testing/onBothStores';
import { beforeAll, expect, test } from 'vitest';
import { importAddresses } from '../geo/importAddresses';

const NEW_DETAILS = { address: '9 Other Road', guardianPhone: '202-555-0177' };
const OLD_PIN = { lat: 38, lng: -121 };

onBothStores('proposed details', (server) => {
  let district, advocate, coordinator;
  beforeAll(async () => {
    district = await server.addDistrict();
    ({ advocate, coordinator } = district);
    const file = join(server.context.settings.dataDir, 'addresses.csv');
    await writeFile(file, 'LON,LAT,NUMBER,STREET\n-121.5,38.5,9,Other Road\n');
    await importAddresses(server.context, district.id, file);
  });

  const newVisit = () => district.assign({ student: OLD_PIN });
  const studentOf = async ({ id }) => (await ok(advocate.get(`/assignments/${id}`))).student;
  const importRoster = (student) => ok(coordinator.post('/roster/import', { students: [student] }));

  /** Returns the path at which it is decided. */
  async function propose({ id: assignmentId, studentId }, details) {
    const change = { id: randomUUID(), entity: 'proposal', payload: { assignmentId, ...details } };
    await ok(advocate.post('/sync', { changes: [change] }));
    return `/students/${studentId}/proposals/${change.id}`;
  }
  const accept = async (visit, details) =>
    ok(coordinator.patch(await propose(visit, details), { accepted: true }));

  test('one waits for the district’s own coordinator, and declining changes nothing', async () => {
    const visit = await newVisit();
    const path = await propose(visit, NEW_DETAILS);
    const outsider = (await server.addDistrict()).coordinator;
    expect((await advocate.patch(path, { accepted: true })).status).toBe(403);
    expect((await outsider.patch(path, { accepted: true })).status).toBe(404);
    expect((await ok(outsider.get('/proposals'))).items).toEqual([]);
    expect((await ok(coordinator.get('/proposals'))).items).toMatchObject([
      { id: visit.studentId, proposals: [{ ...NEW_DETAILS, by: advocate.id }] },
    ]);

    await ok(coordinator.patch(path, { accepted: false }));
    expect((await coordinator.patch(path, { accepted: true })).status).toBe(404);
    expect(await studentOf(visit)).toEqual(visit.student);
    expect((await ok(coordinator.get('/review'))).studentsWithProposals).toBe(0);
  });

  test.each([
    ['a known address moves the pin', NEW_DETAILS, { lat: 38.5, lng: -121.5 }],
    ['an unknown address takes the old pin away', { address: '1 Nowhere Lane' }, { lat: null }],
    ['a phone number leaves the pin alone', { guardianPhone: '202-555-0177' }, OLD_PIN],
  ])('accepting %s', async (_, details, pin) => {
    const visit = await newVisit();
    const route = await district.addRoute([visit]);
    await accept(visit, details);
    expect(await studentOf(visit)).toMatchObject({ ...details, ...pin, proposals: [] });
    expect((await ok(advocate.get(`/routes/${route.id}`))).stops).toMatchObject([pin]);
  });

  test('the old roster does not undo it, even two moves later, but a newer one still counts', async () => {
    const visit = await newVisit();
    await accept(visit, { address: '5 Between Street' });
    await accept(visit, NEW_DETAILS);
    await importRoster(visit.student);
    expect(await studentOf(visit)).toMatchObject(NEW_DETAILS);
    await importRoster({ ...visit.student, address: '3 Newest Way' });
    expect(await studentOf(visit)).toMatchObject({ ...NEW_DETAILS, address: '3 Newest Way' });
  });
});
