import { randomUUID } from 'node:crypto';
import { ok } from '@porchlight/dev/testing';
import { onBothStores } from '@porchlight/dev/testing/onBothStores';
import { scratchDatabase } from '@porchlight/dev/testing/scratch';
import { startTestServer } from '@porchlight/dev/testing/testServer';
import { ROSTER_CHUNK_SIZE } from '@porchlight/domain';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createPool } from '../store/pool';
import { openPostgresStore } from '../store/postgresStore';

const SAM = {
  studentNumber: '011',
  firstName: 'Sam',
  lastName: 'Sample',
  grade: 3,
  school: 'Lantern',
};
const OAK = { lat: 45, lng: -122 };

onBothStores('roster import', (server) => {
  let district, coordinator;
  const send = async (task, students, more?) =>
    (await ok(coordinator.post(`/roster/${task}`, { students, ...more }))).results;
  const statuses = async (...call) => (await send(...call)).map(({ status }) => status);
  const everyone = async () => (await ok(coordinator.get('/students'))).items;

  beforeEach(async () => {
    district = await server.addDistrict();
    coordinator = district.coordinator;
    vi.spyOn(server.context.geo, 'locate').mockImplementation(async (_, addresses) =>
      addresses.map((one) => (one === '9 Oak Ave' ? OAK : null)),
    );
  });

  test('refuses advocates, and a chunk that is too long', async () => {
    expect((await district.advocate.post('/roster/import', { students: [SAM] })).status).toBe(403);
    const students = Array(ROSTER_CHUNK_SIZE + 1).fill(SAM);
    expect((await coordinator.post('/roster/import', { students })).status).toBe(422);
  });

  test('the preview saves nothing, the import does what it said, and a second changes nothing', async () => {
    await district.addStudent(SAM);
    await district.addStudent({ ...SAM, studentNumber: '12' });
    const roster = [
      SAM,
      { studentNumber: '12', grade: 0 },
      { ...SAM, studentNumber: '13', address: '9 Oak Ave' },
      { ...SAM, studentNumber: '13' },
      { studentNumber: '14', firstName: 'Mai' },
    ];
    const preview = await send('preview', roster);
    expect(preview).toMatchObject([
      { status: 'unchanged' },
      { status: 'changed', fields: ['grade'] },
      { status: 'new' },
      { status: 'problem', message: expect.stringContaining('same student number') },
      {
        status: 'problem',
        message: expect.stringContaining('needs a last name and a grade and a school'),
      },
    ]);
    expect(await everyone()).toHaveLength(2);
    expect(await send('import', roster)).toEqual(preview);
    const imported = await everyone();
    expect(imported).toMatchObject([
      { version: 1 },
      { grade: 0, version: 2 },
      { ...OAK, pinPlaced: false },
    ]);
    await send('import', roster);
    expect(await everyone()).toEqual(imported);
  });

  test('two imports at once add each student once, and touch no other district', async () => {
    const other = await server.addDistrict();
    const namesake = await other.addStudent({ ...SAM, grade: 9 });
    const both = await Promise.all([statuses('import', [SAM]), statuses('import', [SAM])]);
    expect(both.flat().sort()).toEqual(['new', 'unchanged']);
    expect(await ok(other.coordinator.get(`/students/${namesake.id}`))).toEqual(namesake);
  });

  test('what a file leaves out is kept, down to the city in an address', async () => {
    const student = await district.addStudent({
      ...SAM,
      address: '9 Oak Avenue Apt 2, Salem, MA 01970',
      lat: 1,
      lng: 2,
      homeLanguage: 'Spanish',
      contacts: [{ name: 'Ray Sample', doNotContact: true }],
      safetyNote: { text: 'Dog in the yard', date: '2026-09-01' },
    });
    await send('import', [{ studentNumber: '011', guardianPhone: '', address: '9 Oak Ave' }], {
      defaultSchool: 'Beacon',
    });
    expect(await everyone()).toEqual([student]);
  });

  test('someone marked do-not-contact stays marked, and never becomes the guardian', async () => {
    const ray = {
      name: 'Ray Sample',
      relationship: 'Father',
      phone: '202-555-0111',
      doNotContact: true,
    };
    const student = await district.addStudent({ ...SAM, contacts: [ray] });
    await send('import', [
      {
        ...SAM,
        guardianName: 'SAMPLE, RAY',
        guardianPhone: '202-555-0122',
        contacts: [{ ...ray, doNotContact: false }],
      },
    ]);
    expect(await everyone()).toEqual([student]);
  });

  test('an address and phone that were corrected are not brought back, though new ones are taken', async () => {
    const { id, student } = await district.assign({
      student: { ...SAM, address: '4 Elm Rd', guardianPhone: '202-555-0100' },
    });
    const corrected = { address: '7 Birch Ln', guardianPhone: '202-555-0177' };
    const proposalId = randomUUID();
    const payload = { ...corrected, assignmentId: id };
    await ok(
      district.advocate.post('/sync', {
        changes: [{ id: proposalId, entity: 'proposal', payload }],
      }),
    );
    await ok(
      coordinator.patch(`/students/${student.id}/proposals/${proposalId}`, { accepted: true }),
    );
    expect(
      await statuses('import', [
        { ...SAM, address: '4 ELM ROAD', guardianPhone: '(202) 555-0100' },
      ]),
    ).toEqual(['unchanged']);
    await send('import', [{ ...SAM, address: '9 Oak Ave' }]);
    expect(await everyone()).toMatchObject([{ ...corrected, address: '9 Oak Ave', ...OAK }]);
  });

  test('a name can be corrected, but one child never replaces another', async () => {
    await district.addStudent(SAM);
    expect(await statuses('import', [{ ...SAM, firstName: 'Mai', lastName: 'Tran' }])).toEqual([
      'problem',
    ]);
    expect(await statuses('import', [{ ...SAM, lastName: 'Tran' }])).toEqual(['changed']);
  });

  test('dropped zeros are matched only where one student fits', async () => {
    for (const studentNumber of ['011', '022', '0022', '033', '044', '55'])
      await district.addStudent({ ...SAM, studentNumber });
    const stranger = { ...SAM, firstName: 'Mai', lastName: 'Tran' };
    expect(
      await send('import', [
        { ...SAM, studentNumber: '11' },
        { ...SAM, studentNumber: '22' },
        { ...stranger, studentNumber: '33' },
        { ...stranger, studentNumber: '44', zerosMatter: true },
        { ...SAM, studentNumber: '055' },
      ]),
    ).toMatchObject([
      { status: 'unchanged', zerosRestored: true },
      { status: 'problem', message: expect.stringContaining('ambiguous') },
      { status: 'problem', message: expect.stringContaining('another name') },
      { status: 'new' },
      { status: 'changed', fields: ['studentNumber'] },
    ]);
  });

  test('a new school and address reach open work, its route and the pickers', async () => {
    const visit = await district.assign({ student: { ...SAM, school: '101' } });
    await district.addRoute([visit]);
    await send(
      'import',
      [
        { ...SAM, address: '9 Oak Ave' },
        { ...SAM, studentNumber: '12', school: '' },
      ],
      { defaultSchool: 'Beacon' },
    );
    expect(await ok(district.advocate.get('/sync'))).toMatchObject({
      district: { schools: ['Beacon', 'Lantern'] },
      assignments: [{ school: 'Lantern', student: OAK }],
      routes: [{ stops: [OAK] }],
    });
  });

  test('a school in another letter case is no second school', async () => {
    await send('import', [SAM]);
    const spellings = ['LANTERN', 'Beacon Hill', 'beacon-hill', ''];
    const entries = spellings.map((school, index) => ({
      ...SAM,
      studentNumber: `2${index}`,
      school,
    }));
    await send('import', entries, { defaultSchool: 'lantern' });
    const { schools } = (await ok(coordinator.get('/sync'))).district;
    expect(schools).toEqual(['Beacon Hill', 'Lantern']);
  });

  test('a spelling that was corrected on one student is then taken from a file', async () => {
    const entries = ['21', '22'].map((studentNumber) => ({ ...SAM, studentNumber }));
    await send(
      'import',
      entries.map((entry) => ({ ...entry, school: 'LANTERN' })),
    );
    const [{ id, version }] = await everyone();
    await ok(coordinator.patch(`/students/${id}`, { version, school: 'Lantern' }));
    await send('import', entries);
    expect((await ok(coordinator.get('/sync'))).district.schools).toEqual(['Lantern']);
  });

  test('settings are remembered for their own district', async () => {
    const settings = {
      corrections: [{ guessed: { grade: 'Gr' }, corrected: { grade: 'Yr', city: '' } }],
      schoolNames: [{ code: '101', name: 'Lantern' }],
    };
    await ok(coordinator.put('/roster/settings', settings));
    expect(await ok(coordinator.get('/roster/settings'))).toEqual(settings);
    const stranger = (await server.addDistrict()).coordinator;
    expect(await ok(stranger.get('/roster/settings'))).toEqual({
      corrections: [],
      schoolNames: [],
    });
  });
});

test('PostgreSQL learns the size of a new district from its import', async () => {
  const database = await scratchDatabase();
  const [store, pool] = [
    await openPostgresStore(database.url),
    createPool({ connectionString: database.url }),
  ];
  const server = await startTestServer('memory', { store });
  onTestFinished(async () => {
    await server.stop();
    await Promise.all([store.close(), pool.end()]);
    await database.drop();
  });
  const { id, coordinator } = await server.addDistrict();
  const students = Array.from({ length: 200 }, (_, at) => ({ ...SAM, studentNumber: `${at + 1}` }));
  await ok(coordinator.post('/roster/import', { students }));
  const { rows } = await pool.query('explain select from students where "districtId" = $1', [id]);
  expect(rows[0]['QUERY PLAN']).toContain('rows=200 ');
});
