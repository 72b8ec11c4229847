import { readRouteFile } from '@porchlight/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { pickFile } from './pickFile';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const TEXT = 'student_id,address\n11,9 Peña Way';

const pick = () => pickFile({ kinds: ['csv'], maxBytes: 1024 * 1024 });

function offer(bytes) {
  const copy = {
    size: bytes.length,
    bytes: jest.fn(async () => Uint8Array.from(bytes)),
    delete: jest.fn(),
  };
  getDocumentAsync.mockResolvedValue({
    assets: [{ name: 'stops.csv', uri: 'file:///cache/stops.csv' }],
  });
  File.mockReturnValue(copy);
  return copy;
}

test('reads the picked file, and deletes the picker’s copy', async () => {
  const copy = offer(Buffer.from(`\ufeff${TEXT}`));
  const { name, bytes } = await pick();
  expect([name, readRouteFile(bytes).rows[0].address]).toEqual(['stops.csv', '9 Peña Way']);
  expect(File).toHaveBeenLastCalledWith('file:///cache/stops.csv');
  expect(copy.delete).toHaveBeenCalled();
});

test('a phone’s text decoder also refuses what it would garble', async () => {
  offer(Buffer.from(TEXT, 'latin1'));
  const { bytes } = await pick();
  expect(() => readRouteFile(bytes)).toThrow('CSV UTF-8');
});

test('refuses a file that is too large without reading it', async () => {
  const copy = offer(Buffer.alloc(1024 * 1024 + 1));
  await expect(pick()).rejects.toThrow('larger than 1 MB');
  expect(copy.bytes).not.toHaveBeenCalled();
  expect(copy.delete).toHaveBeenCalled();
});

test('gives nothing when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pick()).toBeNull();
});
