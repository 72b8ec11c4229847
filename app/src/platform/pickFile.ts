import { fileTooLarge } from '@porchlight/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { openPicked, PICKER_TYPES } from './pickedFile';
import type { FileKind } from './pickedFile.types';

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

interface PickOptions {
  kinds: FileKind[];
  maxBytes: number;
}

/** Null if the person backs out. A file that is too large is refused before it is read. */
export async function pickFile({ kinds, maxBytes }: PickOptions): Promise<PickedFile | null> {
  const type = kinds.flatMap((kind) => PICKER_TYPES[kind]);
  const { assets } = await getDocumentAsync({ type, base64: false });
  if (!assets?.[0]) return null;
  const file = openPicked(assets[0]);
  try {
    if (file.size > maxBytes) throw fileTooLarge(maxBytes);
    return { name: assets[0].name, bytes: await file.read() };
  } finally {
    file.release();
  }
}
