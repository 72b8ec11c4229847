import type { DocumentPickerAsset } from 'expo-document-picker';
import type { FileKind, OpenedFile } from './pickedFile.types';

export const PICKER_TYPES: Record<FileKind, string[]> = {
  csv: ['.csv', '.tsv', '.txt', '.text', 'text/csv', 'text/comma-separated-values'],
  xlsx: ['.xlsx'],
};

export function openPicked({ uri, file }: DocumentPickerAsset): OpenedFile {
  if (!file) throw new Error('The browser did not hand the file over. Pick it again.');
  return {
    size: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
    release: () => URL.revokeObjectURL(uri),
  };
}
