import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { clearSharedFiles, shareFile } from './shareFile';

const mockDisk = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  function Entry(parent, name) {
    const uri = `${parent.uri}/${name}`;
    const inside = () => [...mockDisk.keys()].filter((path) => path.startsWith(uri));
    return {
      uri,
      get exists() {
        return inside().length > 0;
      },
      create() {},
      write: (bytes) => mockDisk.set(uri, bytes),
      delete: () => inside().forEach((path) => mockDisk.delete(path)),
    };
  }
  return { Directory: Entry, File: Entry, Paths: { cache: { uri: 'file:///cache' } } };
});

const FILE = { name: 'attempts.csv', mimeType: 'text/csv', bytes: 'Peña' };

beforeEach(() => {
  jest.useFakeTimers();
  mockDisk.clear();
});
afterEach(() => jest.useRealTimers());

test('hands the file to the share sheet, and deletes it once it has been read', async () => {
  let shared;
  shareAsync.mockImplementation(async (uri, { mimeType }) => {
    shared = { name: uri.split('/').at(-1), mimeType, bytes: mockDisk.get(uri) };
  });
  await shareFile(FILE);
  expect(shared).toEqual(FILE);
  expect(mockDisk.size).toBe(Platform.OS === 'android' ? 1 : 0);
  jest.runAllTimers();
  expect(mockDisk.size).toBe(0);
});

test('leaves no copy when sharing fails', async () => {
  shareAsync.mockRejectedValue(new Error('No app can open this.'));
  await expect(shareFile(FILE)).rejects.toThrow('No app');
  jest.runAllTimers();
  expect(mockDisk.size).toBe(0);
});

test('clears what a share that never finished left behind', () => {
  shareAsync.mockReturnValue(new Promise(() => {}));
  void shareFile(FILE);
  expect(mockDisk.size).toBe(1);
  clearSharedFiles();
  expect(mockDisk.size).toBe(0);
});
