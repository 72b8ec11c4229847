export const browsing = `
create index on assignments
  ("districtId", "academicYear", type, status, "dueDate", "searchText", id)
  include ("advocateId", "lastAttemptAt", "followUpDate", grade, school);
create index on assignments ("districtId", "advocateId", "dueDate") include ("academicYear")
  where status = 'assigned';
create index on assignments ("districtId", "followUpDate") where "followUpDate" is not null;
`;
