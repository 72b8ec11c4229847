export const browsing = `
create index on assignments
  ("districtId", "academicYear", type, status, "dueDate", "searchText", id)
  include ("advocateId", "lastAttemptAt", "followUpDate", grade, school);
`;
