import { ok } from '@porchlight/dev/testing';
import { inTheField } from '@porchlight/dev/testing/inTheField';
import { lostReplies, noSignal } from '@porchlight/dev/testing/testPhone';
import { expect, test } from 'vitest';

const { withVisits } = inTheField();

async function offlineWithRoute() {
  const { district, visits, phone } = await withVisits(3);
  const { id: routeId, version } = await district.addRoute([visits[0]]);
  await phone.sync();
  phone.network = noSignal;
  const stops = (...indexes) => indexes.map((index) => ({ assignmentId: visits[index].id }));
  return {
    phone,
    routeId,
    stops,
    editElsewhere: () =>
      ok(district.advocate.put(`/routes/${routeId}/stops`, { version, stops: stops(0, 1) })),
    onServer: () => ok(district.advocate.get(`/routes/${routeId}`)),
  };
}

test('a device’s own chain of edits never conflicts, whatever replies are lost', async () => {
  const { phone, routeId, stops, onServer } = await offlineWithRoute();
  await phone.save('routeDetails', { routeId, name: 'Tuesday' });
  phone.network = lostReplies;
  await phone.save('addedStops', { routeId, stops: stops(1, 2) });
  await phone.save('routeState', { routeId, state: 'in_progress' });
  await phone.launch();
  await phone.save('stopList', { routeId, stops: stops(2, 1, 0) });
  await phone.sync();
  await phone.save('stopList', { routeId, stops: stops(2, 0) });

  expect(phone.queue).toMatchObject({ pending: [], refused: [] });
  expect(await onServer()).toMatchObject({ name: 'Tuesday', stops: stops(2, 0) });
});

test('an edit made on a stale view conflicts, and so does the one built on it', async () => {
  const { phone, routeId, stops, editElsewhere } = await offlineWithRoute();
  await phone.save('stopList', { routeId, stops: stops(0, 2) });
  await phone.save('stopList', { routeId, stops: stops(2, 0) });
  const theirs = await editElsewhere();
  await phone.sync();
  expect(phone.queue.refused.map(({ error }) => error.code)).toEqual([
    'version_conflict',
    'version_conflict',
  ]);
  expect(phone.work.routes.get(routeId)).toEqual(theirs);
});

test('stops added on a stale view are merged, but give no right to overwrite the list', async () => {
  const { phone, routeId, stops, editElsewhere, onServer } = await offlineWithRoute();
  await phone.save('addedStops', { routeId, stops: stops(2) });
  await phone.save('stopList', { routeId, stops: stops(2, 0) });
  await editElsewhere();
  await phone.sync();
  expect(phone.queue.refused).toMatchObject([{ change: { entity: 'stopList' } }]);
  expect((await onServer()).stops).toMatchObject(stops(0, 1, 2));
});

test('changes that the rules forbid are refused at once, all or none', async () => {
  const { phone, routeId } = await offlineWithRoute();
  const saving = phone.client.save([
    { entity: 'stopList', payload: { routeId, stops: [] } },
    { entity: 'routeState', payload: { routeId, state: 'in_progress' } },
  ]);
  await expect(saving).rejects.toThrow('Add a stop before you start.');
  expect([phone.queue.pending.length, phone.work.routes.get(routeId).stops.length]).toEqual([0, 1]);
});
