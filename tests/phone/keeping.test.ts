import { strFromU8, strToU8, unzipSync } from 'fflate';
import { filesOf, generateNotebook, zipOf } from '../support/generated';
import {
  CACHE,
  disk,
  DOCUMENTS,
  filesIn,
  JPEG_START,
  notificationCentre,
  putFile,
  shareSheet,
  sqlite,
} from './device';
import {
  capture,
  daysFromStart,
  edit,
  launchWithOverdueFriend,
  letRemindersSettle,
  meet,
  row,
} from './errands';
import { launch, pass, press, quit, screen, type } from './harness';

const DATABASE = `${DOCUMENTS}/SQLite/notebook.db`;
const PAST_THE_SWEEP_MS = 60_000;

const photos = () => filesIn(`${DOCUMENTS}/photos`).sort();
const photoOf = (name) => Uint8Array.of(...JPEG_START, ...strToU8(name));
const exportOf = (size, seed) => zipOf(filesOf(generateNotebook(size, seed, { withPhotos: true }), photoOf));
const photosNamedIn = (content) => content.persons.flatMap(({ photoUri }) => photoUri ?? []).sort();
const isOnDisk = (text) =>
  [...disk.files].some(([path, bytes]) => path.startsWith(DOCUMENTS) && Buffer.from(bytes).includes(text));

async function openSettings() {
  await launch();
  await press('Settings');
}

async function restore(zip, { replacing = false } = {}) {
  disk.toPick = new Uint8Array(zip);
  await press(row('Restore'));
  if (!replacing) return;
  await type('Type REPLACE to confirm', 'replace');
  await press('Replace everything');
}

async function exported() {
  await press(row('Export'));
  return JSON.parse(strFromU8(unzipSync(shareSheet.shared.at(-1).bytes)['notebook.json']));
}

async function deleteAll() {
  await press(row('Delete all data'));
  await type('Type DELETE to confirm', 'DELETE');
  await press('Delete everything');
}

test('photo files stay in step with rows through a change, a failed save and a replacing restore', async () => {
  await launch();
  await meet('Ravi');
  await edit(() => press('Choose photo'));
  const first = photos();
  await edit(() => press('Choose photo'));
  const second = photos();
  expect(second).toHaveLength(1);
  expect(second).not.toEqual(first);

  sqlite.failure = (sql) => /^COMMIT/.test(sql) && 'disk I/O error';
  await edit(() => press('Choose photo'));
  expect(photos()).toEqual(second);
  sqlite.failure = (sql) => /INTO meeting/.test(sql) && 'database or disk is full';
  await openSettings();
  await restore(exportOf(3, 1), { replacing: true });
  await screen.findByText(/out of space/);
  expect(photos()).toEqual(second);
  expect(photosNamedIn(await exported())).toEqual(second);

  sqlite.failure = () => null;
  await restore(exportOf(3, 1), { replacing: true });
  await screen.findByText('Restored 3 people');
  putFile(`${DOCUMENTS}/photos/left-by-a-kill.jpg`, JPEG_START);
  await openSettings();
  await pass(PAST_THE_SWEEP_MS);
  expect(photos()).toHaveLength(3);
  expect(photosNamedIn(await exported())).toEqual(photos());
});

test('an export names no photo whose file is gone, and a restore keeps none that is no picture', async () => {
  const notebook = generateNotebook(3, 1, { withPhotos: true });
  const [empty, gone, whole] = notebook.persons.map(({ photoUri }) => photoUri);
  await openSettings();
  await restore(zipOf(filesOf(notebook, (name) => (name === empty ? new Uint8Array() : photoOf(name)))));
  await screen.findByText(/^Restored 3 people. 1 photo couldn’t be read/);
  disk.files.delete(`${DOCUMENTS}/photos/${gone}`);
  expect(photosNamedIn(await exported())).toEqual([whole]);
  await screen.findByText(/^1 photo couldn’t be found/);
  await screen.findByText(/Last made 10 Mar 2027/);
});

test.each([
  ['is missing', () => undefined],
  ['has no length', () => new Uint8Array()],
  ['has a zeroed header', (bytes) => bytes.fill(0, 0, 100)],
  ['is cut in half', (bytes) => bytes.slice(0, bytes.length / 2)],
])('a database that %s is set aside with its photos until Delete all', async (_, change) => {
  await openSettings();
  await restore(exportOf(3, 1));
  await quit();
  const damaged = change(disk.files.get(DATABASE));
  if (damaged) putFile(DATABASE, damaged);
  else disk.files.delete(DATABASE);

  await launch();
  await screen.findByText('Your notebook is damaged.');
  await pass(PAST_THE_SWEEP_MS);
  await restore(exportOf(2, 2), { replacing: true });
  await screen.findByText('Restored 2 people');
  await openSettings();
  await pass(PAST_THE_SWEEP_MS);
  expect(photos()).toHaveLength(5);
  await press(row('Save the damaged file'));
  const saved = Object.entries(unzipSync(shareSheet.shared[0].bytes)).find(([name]) =>
    name.endsWith('notebook.db'),
  );
  expect(Buffer.from(saved[1]).equals(damaged ?? Buffer.alloc(0))).toBe(true);

  await deleteAll();
  await screen.findByText('Everything was deleted');
  await quit();
  expect([...filesIn(DOCUMENTS), ...filesIn(CACHE)].filter((name) => !/widget/i.test(name))).toEqual([
    'SQLite/notebook.db',
  ]);
});

test('a log without its database is kept from SQLite, which would delete it', async () => {
  putFile(`${DATABASE}-wal`, strToU8('Ravi'));
  await launch();
  expect(sqlite.open.size).toBe(0);
  await press(row('Start afresh'));
  await press('Start afresh');
  await capture('Mei');
  await screen.findByRole('button', { name: row('Mei') });
  expect(filesIn(`${DOCUMENTS}/SQLite/set-aside`)).toEqual([expect.stringMatching(/-wal$/)]);
});

test('Delete all that is killed at its first step finishes at the next launch', async () => {
  await launch();
  await meet('Quillfeather');
  await edit(() => press('Choose photo'));
  await openSettings();
  for (const database of sqlite.open) database.closeAsync = () => new Promise(() => undefined);
  await deleteAll();
  await screen.findByRole('progressbar', { name: 'Deleting everything' });
  await quit();
  expect(isOnDisk('Quillfeather')).toBe(true);

  await launch();
  await capture('Ravi');
  await launch();
  await screen.findByRole('button', { name: row('Ravi') });
  expect(isOnDisk('Quillfeather')).toBe(false);
  expect(photos()).toEqual([]);
});

test('the empty screen leads to Restore, and a stale export gets one line that can be dismissed', async () => {
  const line = /Export a copy/;
  await launch();
  disk.toPick = new Uint8Array(exportOf(10, 1));
  await press(/Restore/);
  await press('Settings');
  await exported();
  jest.setSystemTime(daysFromStart(40));
  await launch();
  expect(screen.queryByText(line)).toBeNull();
  await capture('Ravi');
  await screen.findByText(line);
  await press('Dismiss');
  await launch();
  await capture('Mei');
  expect(screen.queryByText(line)).toBeNull();
});

test('reminders go with Delete all, and come back when the same export is restored at once', async () => {
  await launchWithOverdueFriend('Ana');
  expect(notificationCentre.pending.size).toBe(60);
  await press('Settings');
  await exported();
  await deleteAll();
  expect(notificationCentre.pending.size).toBe(0);
  await restore(shareSheet.shared[0].bytes);
  await screen.findByText('Restored 1 person');
  await letRemindersSettle();
  expect(notificationCentre.pending.get('due-2027-03-11')?.content.body).toMatch(/Ana/);
});
