export const geo = `
create index on students ("districtId") where lat is null;
`;
