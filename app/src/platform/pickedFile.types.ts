export type FileKind = 'csv' | 'xlsx';

export interface OpenedFile {
  size: number;
  read(): Promise<Uint8Array>;
  /** Gets rid of the picker's copy, which holds students' records unencrypted. */
  release(): void;
}
