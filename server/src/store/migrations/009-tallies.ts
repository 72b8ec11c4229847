const KINDS = ['home_visit', 'phone_call'].flatMap((type) =>
  ['assigned', 'completed', 'completed_closed', 'pending_closed'].map(
    (status) => `${type} ${status}`,
  ),
);
const eachKind = (clause: (kind: string) => string) => KINDS.map(clause).join(', ');

export const tallies = `
-- How many assignments of each type and status a student has had. A search over all years reads
-- this one short row in place of them all.
create table tallies (
  "districtId" uuid not null,
  "studentId" uuid not null,
  ${eachKind((kind) => `"${kind}" integer not null`)},
  "searchText" text collate "C" not null,
  primary key ("districtId", "studentId"),
  foreign key ("districtId", "studentId") references students on delete cascade
) with (fillfactor = 90);

create function tally(one assignments, step integer) returns void language plpgsql as $$
declare kind text := one.type || ' ' || one.status;
begin
  insert into tallies
  values (one."districtId", one."studentId",
    ${eachKind((kind) => `step * (kind = '${kind}')::integer`)}, one."searchText")
  on conflict ("districtId", "studentId") do update set "searchText" = excluded."searchText",
    ${eachKind((kind) => `"${kind}" = tallies."${kind}" + excluded."${kind}"`)};
end $$;

create function retally() returns trigger language plpgsql as $$
begin
  if tg_op <> 'INSERT' then perform tally(old, -1); end if;
  if tg_op <> 'DELETE' then perform tally(new, 1); end if;
  return null;
end $$;

create trigger "tally added and removed" after insert or delete on assignments
for each row execute function retally();

create trigger "tally changed" after update on assignments for each row
when ((old."studentId", old.type, old.status, old."searchText")
  <> (new."studentId", new.type, new.status, new."searchText"))
execute function retally();

insert into tallies
select "districtId", "studentId",
  ${eachKind((kind) => `count(*) filter (where type || ' ' || status = '${kind}')`)}, max("searchText")
from assignments group by 1, 2;
analyze tallies;
`;
