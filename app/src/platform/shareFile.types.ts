export interface SharedFile {
  name: string;
  mimeType: string;
  /** Text is written as UTF-8. */
  bytes: Uint8Array | string;
}
