export const roster = `
create index on students ("districtId", "searchText", id);
create index on students (ltrim("numberKey", '0'));
create index on students (school, "districtId");
create index on students (address);

create table "rosterSettings" (
  "districtId" uuid not null references districts,
  id uuid not null,
  corrections jsonb not null,
  "schoolNames" jsonb not null,
  primary key ("districtId", id)
);
`;
