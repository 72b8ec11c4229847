import { randomUUID } from 'node:crypto';
import { ok } from '@porchlight/dev/testing';
import { onBothStores } from '@porchlight/dev/testing/onBothStores';
import { beforeEach, expect, test, vi } from 'vitest';

const SAM = {
  studentNumber: 'a11',
  firstName: 'Sam',
  lastName: 'Sample',
  grade: 0,
  school: 'Lantern',
};
const PINS = { '9 Oak Ave': { lat: 45, lng: -122 }, '4 Elm Rd': { lat: 46, lng: -123 } };

onBothStores('students', (server) => {
  let district, coordinator;
  const edit = ({ id, version }, changes) =>
    coordinator.patch(`/students/${id}`, { version, ...changes });
  const lastNames = async (query) =>
    (await ok(coordinator.get(`/students?${query}`))).items.map((one) => one.lastName);

  beforeEach(async () => {
    district = await server.addDistrict();
    coordinator = district.coordinator;
    vi.spyOn(server.context.geo, 'locate').mockImplementation(async (_, addresses) =>
      addresses.map((one) => PINS[one] ?? null),
    );
  });

  test('are kept from advocates and from other districts', async () => {
    const { id } = await district.addStudent();
    const stranger = (await server.addDistrict()).coordinator;
    expect((await district.advocate.get('/students')).status).toBe(403);
    expect((await district.advocate.post('/students', SAM)).status).toBe(403);
    expect((await stranger.get(`/students/${id}`)).status).toBe(404);
    expect((await stranger.patch(`/students/${id}`, { version: 1, grade: 2 })).status).toBe(404);
    expect((await ok(stranger.get('/students'))).items).toEqual([]);
  });

  test('each wrong field is named', async () => {
    const { status, body } = await coordinator.post('/students', {
      ...SAM,
      lastName: ' ',
      grade: 13,
      contacts: [{}],
    });
    expect(status).toBe(422);
    expect(Object.keys(body.error.fields).sort()).toEqual(['contacts.0.name', 'grade', 'lastName']);
    expect((await coordinator.post('/students', { ...SAM, lat: 45 })).status).toBe(422);
  });

  test('creating is safe to repeat, and a duplicate number shows its holder', async () => {
    const id = randomUUID();
    const first = await coordinator.post('/students', { ...SAM, id });
    expect(first).toMatchObject({
      status: 201,
      body: { ...SAM, address: '', lat: null, createdBy: coordinator.id },
    });
    expect(await coordinator.post('/students', { ...SAM, id })).toMatchObject({
      status: 201,
      body: first.body,
    });
    const duplicate = { status: 409, body: { current: first.body } };
    expect(
      await coordinator.post('/students', { ...SAM, id: null, studentNumber: ' A11' }),
    ).toMatchObject(duplicate);
    expect(await edit(await district.addStudent(), { studentNumber: 'a11' })).toMatchObject(
      duplicate,
    );
  });

  test('of several creates of one number at once, one wins', async () => {
    const replies = await Promise.all([1, 2, 3].map(() => coordinator.post('/students', SAM)));
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  test('an edit leaves other fields alone, reaches open work, and refuses a stale version', async () => {
    const { id, student } = await district.assign();
    const safetyNote = { text: 'Dog in the yard', date: '2026-09-01' };
    const edited = await ok(edit(student, { grade: 6, safetyNote }));
    expect(edited).toEqual({ ...student, grade: 6, safetyNote, version: 2 });
    expect(await ok(district.advocate.get(`/assignments/${id}`))).toMatchObject({
      grade: 6,
      student: edited,
    });
    expect(await edit(student, { grade: 7 })).toMatchObject({
      status: 409,
      body: { current: edited },
    });
  });

  test('a placed pin stays until the address changes', async () => {
    const placed = { lat: 1, lng: 2 };
    let student = await district.addStudent({ address: '9 Oak Ave' });
    expect(student).toMatchObject({ ...PINS['9 Oak Ave'], pinPlaced: false });
    for (const [changes, pin] of [
      [placed, { ...placed, pinPlaced: true }],
      [{ address: '9 oak avenue, Salem' }, { ...placed, pinPlaced: true }],
      [{ address: '9 Oak Ave' }, { ...placed, pinPlaced: true }],
      [{ address: '9 Oak Ave, Apt 2' }, { ...placed, pinPlaced: true }],
      [{ address: '9 Oak Ave', lat: 3, lng: 4 }, { pinPlaced: true }],
      [{ address: '9 Oak Ave W' }, { pinPlaced: false }],
      [placed, placed],
      [
        { ...placed, address: '4 Elm Rd' },
        { ...PINS['4 Elm Rd'], pinPlaced: false },
      ],
      [placed, placed],
      [
        { lat: null, lng: null },
        { ...PINS['4 Elm Rd'], pinPlaced: false },
      ],
      [{ address: '1 Unknown Way' }, { lat: null, lng: null }],
    ]) {
      student = await ok(edit(student, changes));
      expect(student).toMatchObject(pin);
    }
  });

  test('search ignores case, accents and name order, and combines with the filters', async () => {
    await district.addStudent({
      firstName: 'José',
      lastName: 'Peña',
      grade: 0,
      address: '9 Oak Ave',
    });
    await district.addStudent({
      firstName: 'Jose',
      lastName: "O'Neil",
      school: 'Beacon',
      studentNumber: '7788',
    });
    expect(await lastNames('q=JOSE')).toEqual(["O'Neil", 'Peña']);
    expect(await lastNames('q=jos+pena')).toEqual(['Peña']);
    expect(await lastNames('q=jose&grade=0')).toEqual(['Peña']);
    expect(await lastNames('q=j_z%25')).toEqual([]);
    for (const query of ['q=oneil', 'q=778', 'school=Beacon', 'noLocation=true']) {
      expect(await lastNames(query)).toEqual(["O'Neil"]);
    }
  });

  test('pages hold everyone once, in order of last name', async () => {
    for (const lastName of ['Young', 'Álvarez', 'Moss', '李', 'moss'])
      await district.addStudent({ lastName });
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await ok(coordinator.get(`/students?limit=2&cursor=${cursor}`));
      seen.push(...page.items.map((one) => one.lastName));
      cursor = page.nextCursor;
    }
    expect(seen).toEqual(['Álvarez', 'Moss', 'moss', 'Young', '李']);
  });

  test('a school typed another way is the one already listed', async () => {
    const { coordinator, addStudent } = await server.addDistrict();
    const { id } = await addStudent({ school: 'St. Marys' });
    await ok(coordinator.patch(`/students/${id}`, { version: 1, school: 'St. Mary’s' }));
    expect((await addStudent({ school: "st  mary's" })).school).toBe('St. Mary’s');
    expect((await ok(coordinator.get('/students?school=ST MARYS'))).items).toHaveLength(2);
  });

  test('a school leaves the pickers once no student or past assignment has it', async () => {
    const past = await district.assign({ student: { school: 'Old Mill' } });
    await ok(
      district.edit(past, { status: 'pending_closed', closeNote: 'The family moved away.' }),
    );
    await ok(edit(past.student, { school: 'Lantern' }));
    await ok(
      edit((await district.assign({ student: { school: 'Lantren' } })).student, {
        school: 'Lantern',
      }),
    );
    expect((await ok(district.advocate.get('/sync'))).district.schools).toEqual([
      'Lantern',
      'Old Mill',
    ]);
  });
});
