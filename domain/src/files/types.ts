export interface Problem {
  /** Counted from 1, as an editor or a spreadsheet shows it. */
  line: number;
  message: string;
}

export interface FileLimits {
  maxBytes: number;
  maxRows: number;
}

export interface Row {
  line: number;
  /** As written. `cleanCell` is left to whoever reads one, since most never are. */
  cells: string[];
  /** Why the cells cannot be trusted. */
  fault?: string;
}

export interface Column {
  index: number;
  /** Its heading, with its position added where that alone would not tell it from the others. */
  name: string;
  key: string;
}

export interface Table {
  columns: Column[];
  rows: Row[];
  problems: Problem[];
}

/** What a reader expects of its file. Headings are given as `headingKey` makes them. */
export interface TableKind extends FileLimits {
  studentHeadings: readonly string[];
  otherHeadings: readonly string[];
}
