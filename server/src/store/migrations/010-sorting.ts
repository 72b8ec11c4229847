export const sorting = `
-- With these, a list over all years can be read in any order without sorting the table. Schools and
-- grades go together, so the index of each can also tell the other.
create index "assignments by school" on assignments
  ("districtId", school, "dueDate", type, status, grade);
create index "assignments by grade" on assignments
  ("districtId", grade, "dueDate", type, status, school);
create index "assignments by last attempt" on assignments
  ("districtId", coalesce("lastAttemptAt", '1970-01-01T00:00:00.000Z'), "dueDate", type, status);

-- A search then finds each student's work on one page, where the table has it on five.
drop index "assignments_studentId_idx";
create index "assignments_studentId_idx" on assignments ("studentId") include (
  "districtId", id, type, status, "dueDate", "searchText", "advocateId", "lastAttemptAt", grade, school);
analyze assignments;
`;
