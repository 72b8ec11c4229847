export const geo = `
create index on students ("districtId", id) where lat is null;

create table "geoImports" (
  "districtId" uuid not null references districts,
  id uuid not null,
  source text not null check (source in ('map', 'addresses')),
  "importedAt" timestamptz not null,
  bounds jsonb,
  "hasRoads" boolean not null,
  primary key ("districtId", id)
);
create unique index "one map at a time" on "geoImports" ("districtId") where source = 'map';

create table "geoNames" (
  "districtId" uuid not null,
  id uuid not null,
  names json not null,
  primary key ("districtId", id),
  foreign key ("districtId", id) references "geoImports"
);

create table "addressPoints" (
  "districtId" uuid not null,
  id uuid not null,
  "importId" uuid not null,
  lat double precision not null,
  lng double precision not null,
  key text collate "C" not null,
  unit text not null,
  city text not null,
  zip text not null,
  primary key (id, "districtId"),
  foreign key ("districtId", "importId") references "geoImports"
);
-- No index leads with the district, so that a look-up takes this one even before the table has
-- statistics.
create index on "addressPoints" (key, "districtId");
`;
