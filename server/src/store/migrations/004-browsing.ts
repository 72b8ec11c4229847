export const browsing = `
create index on assignments ("districtId", "academicYear", type, "dueDate", id);
`;
