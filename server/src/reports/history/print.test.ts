import { randomUUID } from 'node:crypto';
import { contact, noAnswer, ok } from '@porchlight/dev/testing';
import { onBothStores } from '@porchlight/dev/testing/onBothStores';
import { pdfText } from '@porchlight/dev/testing/reports/files';
import { beforeEach, expect, test } from 'vitest';

onBothStores('the contact history', (server) => {
  let district;
  beforeEach(async () => void (district = await server.addDistrict()));

  const record = ({ id }, outcome) =>
    ok(district.advocate.post(`/assignments/${id}/attempts`, outcome));
  const revise = ({ id, assignmentId }, revision) =>
    ok(
      district.coordinator.post(`/assignments/${assignmentId}/attempts/${id}/revisions`, revision),
    );
  const printed = async ({ studentId }) =>
    pdfText((await district.coordinator.get(`/students/${studentId}/history.pdf`)).bytes);

  test('has referrals, attempts, corrections and status changes, year by year', async () => {
    const visit = await district.assign({
      dueDate: '2025-03-03',
      referralReason: 'Missed February',
    });
    const call = await district.assign({
      studentId: visit.studentId,
      type: 'phone_call',
      dueDate: '2024-03-03',
    });
    server.clock.aheadMs = Date.parse('2025-03-05T09:00:00-08:00') - Date.now();
    const mistake = await record(
      visit,
      noAnswer({ at: '2025-03-02T10:00:00-08:00', result: 'moved' }),
    );
    const talk = await record(
      visit,
      contact({ at: '2025-03-03T18:30:00-08:00', notes: 'Has the flu' }),
    );
    await revise(mistake, { reason: 'Wrong house', voided: true });
    await revise(talk, {
      reason: 'Misheard',
      notes: 'Bus never comes',
      absenceReason: 'transportation',
    });
    await ok(district.edit(call, { status: 'pending_closed', closeNote: 'Number disconnected' }));

    const inOrder = [
      '2 referrals · 1 attempt · 1 contact',
      '2023-24 · Phone call',
      'Status changed to Pending & Closed by Casey Sample Number disconnected',
      '2024-25 · Home visit',
      'Missed February',
      'VOID, not counted Moved',
      'Reason: Wrong house',
      'Mar 3, 2025, 6:30 PM · Home visit by Avery Sample',
      'Transportation Bus never comes Received by the server Mar 5, 2025, 9:',
      'by Casey Sample. Reason: Misheard',
      'Illness Has the flu',
      'Status changed to Completed',
    ];
    expect(await printed(visit)).toMatch(new RegExp(inOrder.join('.*')));
  });

  test('prints Spanish and Vietnamese, and spells out what the font lacks', async () => {
    const visit = await district.assign({
      student: { firstName: 'Đặng Thị Hường'.normalize('NFD'), lastName: 'Muñoz-Peña' },
    });
    expect(await printed(visit)).toContain('Đặng Thị Hường Muñoz-Peña');
    expect(await printed(visit)).not.toContain('could not be printed');
    await record(visit, contact({ personContacted: '李', notes: 'Happy 🙂' }));
    expect(await printed(visit)).toMatch(/\[U\+674E\].*Happy \[U\+1F642\].*could not be printed/);
  });

  test('keeps every word of long notes across pages', async () => {
    const visit = await district.assign();
    for (let count = 0; count < 6; count++)
      await record(visit, noAnswer({ notes: 'knock '.repeat(333) }));
    await record(visit, noAnswer({ notes: 'Z'.repeat(2000) }));
    const text = await printed(visit);
    expect([text.match(/knock/g).length, text.match(/Z/g).length]).toEqual([6 * 333, 2000]);
    expect(text).toMatch(/Page (\d) of \1 /);
  });

  test('holds nothing about a sibling, nor where the family lives', async () => {
    const home = { lastName: 'Ruiz', address: '9 Shelter Road, Apt 2', guardianName: 'Eva Ruiz' };
    const ana = await district.assign({ student: { ...home, firstName: 'Ana' } });
    const cousin = await district.assign({ student: { firstName: 'Tomás' } });
    await district.addStudent({ firstName: 'Luis', address: '9 SHELTER RD #2' });
    await district.addStudent({ ...home, firstName: 'Inés', address: '4 Former Lane' });
    await district.addStudent({ firstName: 'Noor', address: '9 Shelter Road, Apt 3' });
    const doorId = randomUUID();
    await record(cousin, contact({ doorId, notes: 'Sees a counselor' }));
    await record(
      ana,
      contact({
        doorId,
        notes:
          'No car. tomas has asthma. He needs an inhaler. Ana walks. Luis was suspended. Ana likes Noor. Inés is in therapy.',
      }),
    );
    const text = await printed(ana);
    expect(text).toContain('No car. [left out: about another student] Ana walks.');
    expect(text).not.toMatch(/tom.s|asthma|inhaler|counselor|Luis|suspended|therapy|Shelter/i);
    expect(text).toMatch(/Ana likes Noor.*Text that was left out/);
  });

  test('knows siblings whose address or phone was typed another way', async () => {
    const ana = await district.assign({
      referralReason: 'Luis has asthma. Ana walks. Inés is in therapy.',
      student: { firstName: 'Ana', address: '9 Elm St' },
    });
    await district.addStudent({
      firstName: 'Luis',
      address: '9 Elm Street, Salem, OR 97301',
      guardianName: '',
    });
    await district.addStudent({
      firstName: 'Inés',
      guardianName: 'EXAMPLE, PAT',
      guardianPhone: '+1 (202) 5550100',
    });
    const text = await printed(ana);
    expect(text).toContain('Ana walks.');
    expect(text).not.toMatch(/asthma|therapy/);
  });

  test('holds nothing about another family’s child who is named in full or by number', async () => {
    const classmate = (firstName, lastName, fields = {}) =>
      district.addStudent({ firstName, lastName, guardianName: '', ...fields });
    await classmate('Diego José', 'O’Brien Peña');
    await classmate('Noor', 'Khan', { studentNumber: '770123' });
    await classmate('Avery', 'Sample');
    await classmate('Pat', 'Example', { studentNumber: '4100' });
    const visit = await district.assign({ referralReason: "Expelled with “Diego O'Brien”." });
    const kept = 'Sam lives at 4100 Oak St with Pat Example, who knows Avery Sample.';
    await record(
      visit,
      contact({ notes: `Diego is on probation. ${kept} See 770123’s diagnosis.` }),
    );
    const text = await printed(visit);
    expect(text).toContain(kept);
    expect(text).not.toMatch(/Diego|Expelled|probation|770123|diagnosis/);
  });

  test('is for the district’s own coordinators', async () => {
    const path = `/students/${(await district.assign()).studentId}/history.pdf`;
    expect((await district.advocate.get(path)).status).toBe(403);
    expect((await (await server.addDistrict()).coordinator.get(path)).status).toBe(404);
  });
});
