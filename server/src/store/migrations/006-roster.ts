export const roster = `
create index on students ("districtId", "searchText", id);
`;
