export const reports = `
create index on audit ("districtId", at, id);
`;
