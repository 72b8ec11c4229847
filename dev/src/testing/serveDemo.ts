// The seeded server for the screen tests, forked by Jest. It ends when Jest lets go of it.
import { DEMO_LOGINS } from '../seed/demoDistricts';
import { seedDemo } from '../seed/seedDemo';
import { startTestServer } from './testServer';
import { tourValues } from './tourValues';

const { url, context, stop } = await startTestServer('memory');
await seedDemo(context);
process.send({ url, logins: DEMO_LOGINS, values: await tourValues(url) });
process.on('disconnect', stop);
