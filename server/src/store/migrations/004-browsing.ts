export const browsing = `
-- Holds every column that a list filters or sorts by, so a year is read without the table.
create index on assignments
  ("districtId", "academicYear", type, status, "dueDate", "searchText", id)
  include ("advocateId", "lastAttemptAt", "followUpDate", grade, school);

-- For lists and counts across years. Their keys repeat so often that each takes a few bytes a row;
-- one more column that tells rows apart would undo that.
create index on assignments ("districtId", status, "dueDate", "academicYear", type);
create index on assignments ("districtId", "dueDate", "academicYear", type, status);

create index on assignments ("districtId", "advocateId", "dueDate") where status = 'assigned';
create index on assignments ("districtId", "followUpDate") where "followUpDate" is not null;
`;
