import type { SharedFile } from './shareFile.types';

// Safari asks before it downloads, and reads the address only after the answer.
const TIME_TO_ANSWER_MS = 60_000;

/** A download leaves no copy of the app's own. */
export function clearSharedFiles(): void {}

export async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes as BlobPart], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), TIME_TO_ANSWER_MS);
}
