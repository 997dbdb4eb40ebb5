import { rmSync, writeFileSync } from 'node:fs';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { explain } from '@/domain/refusal';
import { photoFolder } from '@/services/photoFiles';
import { zips } from '@/services/zips';
import { File, filesIn, Paths, root, zip } from '../support/diskFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../support/diskFileSystem'));
jest.mock('react-native-zip-archive', () => jest.requireActual('../support/diskFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@/services/ids', () => ({ newId: () => jest.requireActual('node:crypto').randomUUID() }));

const share = () => zips.share('export.zip', '{}', ['a.jpg'], () => undefined);

beforeEach(() => new File(photoFolder(), 'a.jpg').write('photo'));
afterEach(() => rmSync(root, { recursive: true }));

test('a shared zip restores on Android without touching the user’s file, and is cleared later', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await share();
  const shared = new File(shareAsync.mock.lastCall[0]);
  new File(photoFolder(), 'a.jpg').delete();

  File.pickFileAsync.mockResolvedValue({ result: shared });
  const opened = await zips.pick();
  expect(String(await opened.read('notebook.json'))).toBe('{}');
  await opened.keepPhotos([{ path: 'photos/a.jpg', name: 'a.jpg' }], () => undefined);
  opened.close();
  expect(filesIn(Paths.document)).toEqual(['photos/a.jpg']);
  expect(filesIn(Paths.cache)).toEqual([expect.stringMatching(/export\.zip$/)]);

  zips.clearLeftovers();
  expect(filesIn(Paths.cache)).toEqual([]);
});

test('running out of space, before or during the zip, says so and leaves nothing', async () => {
  zip.mockImplementationOnce(async (_source, target) => {
    writeFileSync(target, 'partial');
    throw new Error('write failed: ENOSPC');
  });
  expect(await share().catch(explain)).toMatch(/out of space/);
  const space = jest.replaceProperty(Paths, 'availableDiskSpace', 1);
  expect(await share().catch(explain)).toMatch(/out of space/);
  space.restore();
  expect(filesIn(Paths.cache)).toEqual([]);
});

test('a file that is no zip is refused and leaves nothing', async () => {
  File.pickFileAsync.mockResolvedValue({ result: new File(photoFolder(), 'a.jpg') });
  await expect(zips.pick()).rejects.toThrow(/isn’t a complete zip/);
  expect(filesIn(Paths.cache)).toEqual([]);
});
