export const DEMO_PASSWORD = 'front-door-demo';

export const DEMO_DISTRICTS = [
  {
    name: 'Lantern Falls Unified',
    campuses: ['Lantern', 'Firefly'],
    students: 260,
    coordinator: { name: 'Casey Sample', email: 'coordinator@lanternfalls.example' },
    advocates: [
      { name: 'Avery Sample', email: 'advocate@lanternfalls.example' },
      { name: 'Jordan Example', email: 'jordan@lanternfalls.example' },
      { name: 'Morgan Madeup', email: 'morgan@lanternfalls.example' },
    ],
    newAdvocates: [{ name: 'Riley Newcomer', email: 'new@lanternfalls.example' }],
  },
  {
    name: 'Beacon Valley Charter Schools',
    campuses: ['Beacon'],
    students: 90,
    coordinator: { name: 'Quinn Sample', email: 'coordinator@beaconvalley.example' },
    advocates: [{ name: 'Taylor Example', email: 'advocate@beaconvalley.example' }],
    newAdvocates: [],
  },
] as const;

export type DemoDistrict = (typeof DEMO_DISTRICTS)[number];

const [{ coordinator, advocates, newAdvocates }] = DEMO_DISTRICTS;
const loginOf = ({ email }: { email: string }) => ({ email, password: DEMO_PASSWORD });

export const DEMO_LOGINS = {
  coordinator: loginOf(coordinator),
  advocate: loginOf(advocates[0]),
  newAdvocate: loginOf(newAdvocates[0]),
};
