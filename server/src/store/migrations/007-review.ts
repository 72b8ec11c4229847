export const review = `
create table "lateNotes" (
  "districtId" uuid not null,
  id uuid not null,
  "assignmentId" uuid not null,
  "studentId" uuid not null,
  attempt jsonb not null,
  cause text not null,
  state text not null check (state in ('waiting', 'filed', 'dismissed')),
  "receivedAt" timestamptz not null,
  primary key ("districtId", id),
  foreign key ("districtId", "studentId") references students
);
create index on "lateNotes" ("districtId", state, "receivedAt", id);

create table "replacedDetails" (
  "districtId" uuid not null,
  id uuid not null,
  "studentId" uuid not null,
  field text not null check (field in ('address', 'guardianPhone')),
  value text not null,
  primary key ("districtId", id),
  foreign key ("districtId", "studentId") references students
);
create index on "replacedDetails" ("studentId");
create index on students ("districtId") where "hasProposals";
`;
