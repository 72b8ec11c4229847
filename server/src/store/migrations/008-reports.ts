export const reports = `
create index on attempts ("districtId", least(at, "receivedAt"), id);

create index on audit ("districtId", at, id);
create index on audit ("districtId", action, at);
create index on audit ("actorId", at);
create index on audit ("studentId") where "studentId" is not null;
create index on audit ("recordId") where action like 'export.%';

create table disclosures (
  "districtId" uuid not null references districts,
  id uuid not null,
  "exportId" uuid not null,
  "studentCount" integer not null,
  "studentIds" uuid[] not null,
  primary key ("districtId", id)
);
create index on disclosures ("exportId");
create index on disclosures using gin ("studentIds");
create trigger rows_stay before update or delete on disclosures
  for each row execute function refuse_audit_change();
create trigger table_stays before truncate on disclosures
  execute function refuse_audit_change();

create index on attempts ("doorId") where "doorId" is not null;
create index on removals ("studentId") where "studentId" is not null;
`;
