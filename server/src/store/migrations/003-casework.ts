export const casework = `
create table students (
  "districtId" uuid not null references districts,
  id uuid not null,
  "studentNumber" text not null,
  "firstName" text not null,
  "lastName" text not null,
  grade smallint not null check (grade between 0 and 12),
  school text not null,
  "guardianName" text not null,
  "guardianPhone" text not null,
  address text not null,
  lat double precision,
  lng double precision,
  "pinPlaced" boolean not null,
  "homeLanguage" text not null,
  contacts jsonb not null,
  "safetyNote" jsonb,
  proposals jsonb not null,
  "createdBy" uuid not null,
  version integer not null,
  "numberKey" text collate "C" not null,
  "searchText" text collate "C" not null,
  "hasProposals" boolean not null,
  primary key ("districtId", id),
  unique ("districtId", "numberKey"),
  foreign key ("districtId", "createdBy") references users
);

create table assignments (
  "districtId" uuid not null,
  id uuid not null,
  "studentId" uuid not null,
  "advocateId" uuid not null,
  "dueDate" date not null,
  grade smallint not null,
  type text collate "C" not null check (type in ('home_visit', 'phone_call')),
  "academicYear" text collate "C" not null,
  status text collate "C" not null
    check (status in ('assigned', 'completed', 'completed_closed', 'pending_closed')),
  school text collate "C" not null,
  "searchText" text collate "C" not null,
  "attemptCount" integer not null,
  "firstContactAt" timestamptz,
  "lastAttemptAt" timestamptz,
  "followUpDate" date,
  "createdAt" timestamptz not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  stamp bigint not null,
  "referralReason" text not null,
  "closeNote" text,
  "statusChanges" jsonb not null,
  primary key ("districtId", id),
  foreign key ("districtId", "studentId") references students,
  foreign key ("districtId", "advocateId") references users
);
create index on assignments ("studentId");
create index on assignments ("advocateId", stamp, id);
create index on assignments ("districtId", stamp, id);

create table attempts (
  "districtId" uuid not null,
  id uuid not null,
  "assignmentId" uuid not null,
  "createdBy" uuid not null,
  at timestamptz not null,
  "receivedAt" timestamptz not null,
  "contactMade" boolean not null,
  "byPhone" boolean not null,
  voided boolean not null,
  "clockSuspect" boolean not null,
  "followUp" boolean not null,
  "doorId" uuid,
  "followUpDate" date,
  "absenceReason" text,
  result text,
  "personContacted" text,
  "createdByName" text not null,
  notes text not null,
  revisions jsonb not null,
  primary key ("districtId", id),
  foreign key ("districtId", "assignmentId") references assignments,
  foreign key ("districtId", "createdBy") references users
);
create index on attempts ("assignmentId");

create table routes (
  "districtId" uuid not null,
  id uuid not null,
  "advocateId" uuid not null,
  name text not null,
  date date not null,
  state text not null check (state in ('draft', 'in_progress', 'completed')),
  "assignmentIds" uuid[] not null,
  "awaitsRoads" boolean not null,
  "totalMeters" bigint not null,
  "totalSeconds" bigint not null,
  "completedAt" timestamptz,
  version integer not null,
  stamp bigint not null,
  start jsonb,
  "end" jsonb,
  "drivenToEnd" jsonb,
  stops jsonb not null,
  primary key ("districtId", id),
  foreign key ("districtId", "advocateId") references users
);
create index on routes ("advocateId", stamp, id);
create index on routes ("districtId", stamp, id);
create index on routes ("districtId", date, id);
create index on routes using gin ("assignmentIds") with (fastupdate = off);
create index on routes ("districtId") where "awaitsRoads";

create table trips (
  "districtId" uuid not null,
  id text not null,
  "routeId" uuid not null,
  "advocateId" uuid not null,
  date date not null,
  "firstArrivalAt" timestamptz not null,
  doors integer not null,
  miles double precision not null,
  approximate boolean not null,
  legs json not null,
  primary key ("districtId", id),
  foreign key ("districtId", "routeId") references routes
);
create index on trips ("routeId");
create index on trips ("districtId", date);

create table removals (
  "districtId" uuid not null,
  "advocateId" uuid not null,
  id uuid not null,
  kind text not null check (kind in ('assignments', 'routes')),
  departure text not null check (departure in ('moved', 'deleted')),
  "studentId" uuid,
  stamp bigint not null,
  primary key ("districtId", "advocateId", id),
  foreign key ("districtId", "advocateId") references users
);
create index on removals ("advocateId", stamp, id);
create index on removals ("districtId", stamp, id);
create index on removals (id);

create table receipts (
  "districtId" uuid not null,
  "userId" uuid not null,
  id uuid not null,
  status smallint not null,
  error jsonb,
  "routeId" uuid,
  version integer,
  primary key ("districtId", "userId", id),
  foreign key ("districtId", "userId") references users
);
`;
