// Seeds the database that a production server under test is using, and prints the logins.
import { DEMO_LOGINS } from '../seed/demoDistricts';
import { seedDemo } from '../seed/seedDemo';
import { withContextFor } from './sideContext';

await withContextFor(process.env, seedDemo);
console.log(JSON.stringify(DEMO_LOGINS));
