export const districts = `
create table districts (
  id uuid primary key,
  name text not null,
  "timeZone" text not null,
  years jsonb not null,
  schools jsonb not null,
  "createdAt" timestamptz not null,
  counter bigint not null,
  token uuid not null,
  stamp bigint not null
) with (fillfactor = 20);

create table "cursorTokens" (
  "districtId" uuid not null references districts,
  id uuid not null,
  counter bigint not null,
  at timestamptz not null,
  primary key ("districtId", id)
);
create index on "cursorTokens" using brin (at);

create table audit (
  "districtId" uuid not null references districts,
  id uuid not null,
  at timestamptz not null,
  "actorId" uuid,
  action text not null,
  "recordId" uuid,
  "studentId" uuid,
  fields text[] not null,
  status text,
  primary key ("districtId", id)
);

create function refuse_audit_change() returns trigger language plpgsql as
  $$ begin raise exception 'The audit log cannot be changed.'; end $$;
create trigger rows_stay before update or delete on audit
  for each row execute function refuse_audit_change();
create trigger table_stays before truncate on audit
  execute function refuse_audit_change();
`;
