// The seeded server for the screen tests, forked by Jest. It ends when Jest lets go of it.
import { DEMO_LOGINS } from '../seed/demoDistricts';
import { seedDemo } from '../seed/seedDemo';
import { startTestServer } from './testServer';
import { tourValues } from './tourValues';

// Each test ends by dropping the app's requests, which the server would log as faults.
const { url, context, addDistrict, stop } = await startTestServer('memory', { logTo: undefined });
await seedDemo(context);

/** For a test that saves something. The demo district is only for looking at. */
async function spareVisits() {
  const { advocate, assign } = await addDistrict();
  return { advocate, id: (await assign()).id, otherId: (await assign()).id };
}

process.send({
  url,
  logins: DEMO_LOGINS,
  values: await tourValues(url),
  spareVisits: { ios: await spareVisits(), android: await spareVisits() },
});
process.on('disconnect', stop);
