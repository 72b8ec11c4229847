export const accounts = `
create table users (
  "districtId" uuid not null references districts,
  id uuid not null,
  email text not null unique,
  name text not null,
  role text not null check (role in ('advocate', 'coordinator')),
  active boolean not null,
  "passwordHash" text,
  "lastSyncAt" timestamptz,
  "createdAt" timestamptz not null,
  primary key ("districtId", id)
);

create table sessions (
  "districtId" uuid not null,
  id uuid not null,
  "userId" uuid not null,
  "accessHash" text not null unique,
  "accessExpiresAt" timestamptz not null,
  primary key ("districtId", id),
  foreign key ("districtId", "userId") references users
);
`;
