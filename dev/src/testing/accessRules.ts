// Who may call each route, stated apart from the routes themselves, with calls that name records.
// `it` holds the ids aimed at and `own` the caller's own, for a foreign id inside an own record.
import { randomUUID } from 'node:crypto';
import { newEmail, TEST_PASSWORD, today } from './actor';
import { noAnswer } from './testDistrict';

const POINTS = [
  { lat: 44, lng: -123 },
  { lat: 44.01, lng: -123 },
];
const CHILD = { firstName: 'Sam', lastName: 'Example', grade: 1, school: 'Lantern Elementary' };
const month = () => today().slice(0, 7);
const referral = (studentId, advocateId) => ({
  studentId,
  advocateId,
  type: 'phone_call',
  dueDate: today(),
  referralReason: 'Absent',
});
const stops = (assignmentId) => ({ stops: [{ assignmentId }] });
const queued = (entity, payload) => [
  '/sync',
  { since: '', changes: [{ id: randomUUID(), entity, payload }] },
];
const filtered = (path) => (it) => [
  [path],
  [`${path}?advocateId=${it.advocate}`],
  [`${path}?studentId=${it.student}`],
];
const always = (path, body?) => () => [[path, body]];
const forMonth = (path) => (it) => [
  [`${path}?month=${month()}`],
  [`${path}?month=${month()}&advocateId=${it.advocate}`],
];

export const PUBLIC_ROUTES = [
  'GET /health',
  'GET /openapi.json',
  'POST /auth/login',
  'POST /auth/refresh',
  'POST /auth/logout',
  'POST /auth/reset',
  'POST /auth/reset/check',
  'POST /auth/reset/confirm',
];

const staff = {
  'GET /auth/sessions': always('/auth/sessions'),
  'DELETE /auth/sessions/:id': (it) => [[`/auth/sessions/${it.session}`]],
  'POST /auth/password': always('/auth/password', {
    currentPassword: TEST_PASSWORD,
    password: 'another quiet porch at dawn',
  }),
  'GET /assignments': filtered('/assignments'),
  'GET /assignments/summary': always('/assignments/summary'),
  'GET /assignments/:id': (it) => [[`/assignments/${it.visit}`]],
  'POST /assignments/:id/attempts': (it, own) => [
    [`/assignments/${it.visit}/attempts`, noAnswer()],
    [`/assignments/${own.tried}/attempts`, noAnswer({ id: it.attempt })],
    [`/assignments/${own.visit}/attempts`, noAnswer({ routeId: it.route })],
    [`/assignments/${own.visit}/attempts`, noAnswer({ studentId: it.student })],
  ],
  'POST /assignments/:id/attempts/:attemptId/revisions': (it, own) =>
    [it, own].map(({ tried }) => [
      `/assignments/${tried}/attempts/${it.attempt}/revisions`,
      { reason: 'A slip', notes: randomUUID() },
    ]),
  'GET /routes': filtered('/routes'),
  'GET /routes/:id': (it) => [[`/routes/${it.route}`]],
  'GET /routes/:id/assignments': (it) => [[`/routes/${it.route}/assignments`]],
  'GET /reports/overview': filtered('/reports/overview'),
  'GET /reports/records': (it) => [
    ['/reports/records?unit=attempt'],
    [`/reports/records?unit=attempt&madeBy=${it.advocate}`],
    [`/reports/records?unit=student&advocateId=${it.advocate}`],
  ],
  'GET /exports/assignments.csv': filtered('/exports/assignments.csv'),
  'GET /exports/attempts.csv': (it) => [
    ...filtered('/exports/attempts.csv')(it),
    [`/exports/attempts.csv?madeBy=${it.advocate}`],
  ],
  'POST /geo/geocode': always('/geo/geocode', { address: '1 Sample Street' }),
  'POST /geo/legs': always('/geo/legs', { points: POINTS }),
  'POST /geo/matrix': always('/geo/matrix', { points: POINTS }),
  'GET /geo/map': always('/geo/map'),
  'GET /geo/tile': (it) => [[`/geo/tile?${new URLSearchParams(it.tile)}`]],
  'GET /sync': (it) => [['/sync'], [`/sync?since=${it.cursor}`]],
  'POST /sync': (it, own) => [
    queued('attempt', noAnswer({ assignmentId: it.tried })),
    queued('attempt', noAnswer({ assignmentId: own.tried, id: it.attempt })),
    queued('revision', {
      assignmentId: it.tried,
      attemptId: it.attempt,
      reason: 'A slip',
      voided: true,
    }),
    queued('pin', { assignmentId: it.visit, address: it.address, ...POINTS[0] }),
    queued('proposal', { assignmentId: it.visit, guardianPhone: '202-555-0101' }),
    queued('route', { id: it.draft, name: 'Taken over', date: today() }),
    queued('routeDetails', { routeId: it.draft, version: 2, name: 'Taken over' }),
    queued('stopList', { routeId: own.draft, version: it === own ? 3 : 2, ...stops(it.visit) }),
    queued('addedStops', { routeId: own.draft, ...stops(it.tried) }),
    queued('addedStops', { routeId: it.draft, ...stops(own.visit) }),
    queued('stop', { routeId: it.route, assignmentId: it.visit, state: 'skipped' }),
    queued('routeState', { routeId: it.route, state: 'completed' }),
    queued('routeDeletion', { routeId: it.draft }),
  ],
};

const advocate = {
  'POST /routes': (it) => [['/routes', { id: it.draft, name: 'Taken over', date: today() }]],
  'PATCH /routes/:id': (it) => [[`/routes/${it.draft}`, { version: 2, name: 'Taken over' }]],
  'DELETE /routes/:id': (it) => [[`/routes/${it.draft}`]],
  'PUT /routes/:id/stops': (it, own) => [
    [`/routes/${it.route}/stops`, { version: 2, ...stops(own.visit) }],
    [`/routes/${own.draft}/stops`, { version: 2, ...stops(it.visit) }],
  ],
  'POST /routes/:id/import': (it, own) => [
    [`/routes/${it.draft}/import`, stops(own.visit)],
    [`/routes/${own.draft}/import`, stops(it.visit)],
  ],
  'PATCH /routes/:id/stops/:assignmentId': (it, own) =>
    [it, own].map(({ route }) => [`/routes/${route}/stops/${it.visit}`, { state: 'done' }]),
};

const coordinator = {
  'POST /assignments': (it, own) => [
    ['/assignments', referral(it.student, own.advocate)],
    ['/assignments', referral(own.student, it.advocate)],
  ],
  'PATCH /assignments/:id': (it, own) => [
    [`/assignments/${it.tried}`, { version: 2, dueDate: '2030-01-01' }],
    [`/assignments/${own.visit}`, { version: 1, studentId: it.student, advocateId: it.advocate }],
  ],
  'DELETE /assignments/:id': (it) => [[`/assignments/${it.visit}`]],
  'GET /assignments/ids': filtered('/assignments/ids'),
  'POST /assignments/bulk': (it, own) => [
    [
      '/assignments/bulk',
      { assignments: [referral(it.student, own.advocate), referral(own.student, it.advocate)] },
    ],
  ],
  'PATCH /assignments/bulk': (it, own) => [
    ['/assignments/bulk', { assignments: [{ id: it.visit }], changes: { dueDate: '2030-01-01' } }],
    [
      '/assignments/bulk',
      { assignments: [{ id: own.visit }], changes: { advocateId: it.advocate } },
    ],
  ],
  'POST /referrals/lookup': (it) => [['/referrals/lookup', { studentNumbers: [it.studentNumber] }]],
  'GET /students': always('/students'),
  'GET /students/:id': (it) => [[`/students/${it.student}`]],
  'POST /students': () => [['/students', { ...CHILD, studentNumber: '77' }]],
  'PATCH /students/:id': (it) => [[`/students/${it.student}`, { version: 1, grade: 9 }]],
  'DELETE /students/:id': (it) => [[`/students/${it.student}`]],
  'GET /students/:id/history.pdf': (it) => [[`/students/${it.student}/history.pdf`]],
  'PATCH /students/:id/proposals/:proposalId': (it) => [
    [`/students/${it.student}/proposals/${it.proposal}`, { accepted: true }],
  ],
  'GET /proposals': always('/proposals'),
  'GET /review': always('/review'),
  'GET /late-notes': always('/late-notes'),
  'PATCH /late-notes/:id': (it, own) => [
    [`/late-notes/${it.lateNote}`, { state: 'filed' }],
    [`/late-notes/${own.lateNote}`, { state: 'filed', assignmentId: it.closed }],
  ],
  'POST /roster/preview': (it) => [
    ['/roster/preview', { students: [{ ...CHILD, studentNumber: it.studentNumber }] }],
  ],
  'POST /roster/import': (it) => [
    ['/roster/import', { students: [{ ...CHILD, studentNumber: it.studentNumber }] }],
  ],
  'GET /roster/settings': always('/roster/settings'),
  'PUT /roster/settings': always('/roster/settings', { corrections: [], schoolNames: [] }),
  'GET /audit': filtered('/audit'),
  'GET /mileage': forMonth('/mileage'),
  'GET /mileage/trips': (it) => forMonth('/mileage/trips')(it).slice(1),
  'GET /exports/mileage.csv': forMonth('/exports/mileage.csv'),
  'GET /users': always('/users'),
  'POST /users': () => [
    ['/users', { name: 'Lee Sample', email: newEmail('invited'), role: 'advocate' }],
  ],
  'POST /users/:id/invitation': (it) => [[`/users/${it.invited}/invitation`]],
  'PATCH /users/:id': (it) => [[`/users/${it.invited}`, { active: false }]],
  'POST /users/:id/handover': (it, own) => [
    [`/users/${it.advocate}/handover`, { advocateId: own.invited }],
    [`/users/${own.advocate}/handover`, { advocateId: it.invited }],
  ],
};

export const ACCESS_RULES = Object.entries({ staff, advocate, coordinator }).flatMap(
  ([access, rules]) =>
    Object.entries(rules).map(([route, callsFor]) => ({ route, access, callsFor })),
);
