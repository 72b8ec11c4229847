/** Students whose records left in an export. Like the audit log, it holds ids alone and stays. */
export interface DisclosureRow {
  districtId: string;
  id: string;
  /** The `recordId` of the export's audit entry. A long export has several rows. */
  exportId: string;
  studentIds: string[];
  studentCount: number;
}

export interface ReportRows {
  disclosures: DisclosureRow;
}
