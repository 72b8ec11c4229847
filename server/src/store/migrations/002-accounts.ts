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
  device text not null,
  "familyHash" text not null unique,
  "refreshHash" text not null,
  "previousHash" text,
  salt text not null,
  "createdAt" timestamptz not null,
  "refreshedAt" timestamptz not null,
  "expiresAt" timestamptz not null,
  primary key ("districtId", id),
  foreign key ("districtId", "userId") references users
);
create index on sessions ("userId");

create table "accessTokens" (
  id text collate "C" primary key,
  "districtId" uuid not null,
  "sessionId" uuid not null,
  "refreshHash" text not null,
  "expiresAt" timestamptz not null
);

create table codes (
  "districtId" uuid not null,
  id uuid not null,
  hash text,
  "expiresAt" timestamptz not null,
  primary key ("districtId", id),
  foreign key ("districtId", id) references users
);

create table outbox (
  "districtId" uuid not null,
  id uuid not null,
  "queuedAt" timestamptz not null,
  "dueAt" timestamptz not null,
  primary key ("districtId", id),
  foreign key ("districtId", id) references users
);

create table allowances (
  id text collate "C" primary key,
  "fullAt" timestamptz not null
);

create table "familiarSources" (
  id text collate "C" primary key,
  "expiresAt" timestamptz not null
);

-- Every request asks this. Planning the join costs more than running it, and PL/pgSQL keeps the plan.
create function find_bearer(hash text, at timestamptz) returns json language plpgsql stable as $$
begin
  return (
    select json_build_object(
      'user', u,
      'district', d,
      'sessionId', s.id,
      'supersededHash', case when t."refreshHash" = s."refreshHash" then s."previousHash" end
    )
    from "accessTokens" t
    join sessions s on s."districtId" = t."districtId" and s.id = t."sessionId"
    join users u on u."districtId" = t."districtId" and u.id = s."userId"
    join districts d on d.id = t."districtId"
    where t.id = hash and t."expiresAt" > at
  );
end $$;
`;
