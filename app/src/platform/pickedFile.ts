import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FileKind, OpenedFile } from './pickedFile.types';

export const PICKER_TYPES: Record<FileKind, string[]> = {
  // Android's file providers each have their own idea of what a CSV file is.
  csv: ['text/*', 'application/csv', 'application/vnd.ms-excel', 'application/octet-stream'],
  xlsx: ['application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
};

export function openPicked({ uri }: DocumentPickerAsset): OpenedFile {
  const copy = new File(uri);
  return { size: copy.size, read: () => copy.bytes(), release: () => copy.delete() };
}
