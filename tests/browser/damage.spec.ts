import { readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { changePoolFile, filesHolding, leaveApp, limitSpace, POOL_HEADER } from '../support/browserDisk';
import { expect, test } from '../support/browserTest';
import {
  choosePhoto,
  eraseAll,
  exportZip,
  meet,
  picture,
  restoreZip,
  storedPhotos,
} from '../support/errands';
import { contentOf, offerReplacement, sampleExport } from '../support/exportZips';

const PAGE = 8192;
const { notebook, zip } = sampleExport(60, 1);

/** Opens a notebook whose file has been changed behind its back. */
async function openDamaged(app, change, path = '/') {
  await app.open('/settings');
  await restoreZip(app, zip);
  await app.settle();
  await app.sql('PRAGMA wal_checkpoint(TRUNCATE)');
  await leaveApp(app);
  const bytes = await changePoolFile(app, 'notebook.db', change);
  await app.page.goto(app.origin + path);
  return bytes?.subarray(POOL_HEADER);
}

async function savedFiles(app) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.row('Save the damaged file').click(),
  ]);
  return Object.values(unzipSync(readFileSync(await download.path()))).map((bytes) => Buffer.from(bytes));
}

const flipBit = (at) => (bytes) => bytes.fill(bytes[at] ^ 8, at, at + 1);
const zeroHeader = (bytes) => bytes.fill(0, POOL_HEADER, POOL_HEADER + 100);

for (const [how, change] of Object.entries({
  'is missing': () => null,
  'has no length': (bytes) => bytes.subarray(0, POOL_HEADER),
  'has a flipped bit in the pool’s path': flipBit(3),
  'has a flipped bit in the pool’s flags': flipBit(515),
  'has a zeroed header': zeroHeader,
  'is cut in half': (bytes) => bytes.subarray(0, bytes.length / 2),
})) {
  test(`a database that ${how} is named as damaged, kept, and restored over`, async ({ app, page }) => {
    const damaged = await openDamaged(app, change);
    await expect(app.text('Your notebook is damaged.')).toBeVisible();
    await page.reload();
    await expect(app.text('Your notebook is damaged.')).toBeVisible();
    const kept = await savedFiles(app);
    expect(kept.length).toBeGreaterThanOrEqual(60);
    if (damaged?.length) expect(kept.some((file) => file.equals(damaged))).toBe(true);

    await offerReplacement(app, zip);
    await app.tap('Replace everything');
    await expect(app.text('Restored 60 people')).toBeVisible();
    await app.open('/settings');
    expect(contentOf(await exportZip(app))).toEqual(contentOf(zip));
  });
}

test('a lost database is noticed by its log, where there are no photos', async ({ app, page }) => {
  await app.open();
  await app.capture('Ravi');
  await leaveApp(app);
  await changePoolFile(app, 'notebook.db', () => null);
  await page.goto(app.origin);
  expect(Buffer.concat(await savedFiles(app)).includes('Ravi')).toBe(true);
});

test('starting afresh keeps the damaged file and the photos until Delete all', async ({
  launch,
}, testInfo) => {
  const app = await launch();
  const damaged = await openDamaged(app, zeroHeader);
  await app.row('Start afresh').click();
  await app.dialog('Start an empty notebook?').getByRole('button', { name: 'Start afresh' }).click();
  await app.capture('Ravi');

  await app.page.clock.install();
  await app.open('/settings');
  await app.page.clock.fastForward(60_000);
  expect((await savedFiles(app)).some((file) => file.equals(damaged))).toBe(true);
  expect(await storedPhotos(app.page)).toHaveLength(60);

  await eraseAll(app);
  await expect(app.row('Save the damaged file')).toBeHidden();
  expect(await storedPhotos(app.page)).toEqual([]);
  expect(filesHolding(testInfo, /quillfeather|Ravi/)).toEqual([]);
});

test.describe('with one page of notes zeroed', () => {
  function zeroNotes(bytes) {
    const at = bytes.indexOf(notebook.notes[30].id + notebook.notes[30].personId + notebook.notes[30].body);
    const start = at - ((at - POOL_HEADER) % PAGE);
    return bytes.fill(0, start, start + PAGE);
  }

  test('the damage is named, and Export saves the rest in a form that restores', async ({ app }) => {
    await openDamaged(app, zeroNotes, `/person?id=${notebook.notes[30].personId}`);
    await expect(app.text(/^Part of your notebook is damaged/)).toBeVisible();
    await app.open('/settings');
    const salvaged = await exportZip(app);
    const { notes, ...rest } = contentOf(salvaged);
    await expect(
      app.text(new RegExp(`the export lacks ${notebook.notes.length - notes.length} notes\\.`)),
    ).toBeVisible();
    expect(notebook.notes).toEqual(expect.arrayContaining(notes));
    expect(contentOf(zip)).toMatchObject(rest);

    await offerReplacement(app, salvaged);
    await app.tap('Replace everything');
    await expect(app.text('Restored 60 people')).toBeVisible();
    expect(await app.sql('PRAGMA integrity_check')).toEqual([['ok']]);
    await expect(app.row('Save the damaged file')).toBeVisible();
  });

  test('Delete all works', async ({ launch }, testInfo) => {
    const app = await launch();
    await openDamaged(app, zeroNotes, '/settings');
    await eraseAll(app);
    expect(filesHolding(testInfo, /quillfeather/)).toEqual([]);
  });
});

test('a first launch that was cut short while making its files opens next time', async ({ app, page }) => {
  await leaveApp(app);
  await page.evaluate(async () => {
    const pool = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('expo-sqlite', { create: true });
    await pool.getFileHandle('first', { create: true });
  });
  await app.open();
  await app.capture('Ravi');
  await expect(app.row('Ravi')).toBeVisible();
});

test('a first launch with 10 kB free opens once there is room', async ({ launch }) => {
  const app = await launch();
  await leaveApp(app);
  await limitSpace(app, 10_000);
  await app.page.goto(app.origin);
  await expect(app.text(/out of space/)).toBeVisible();
  await limitSpace(app, null);
  await app.tap('Retry');
  await app.capture('Ravi');
  await expect(app.row('Ravi')).toBeVisible();
});

test('the first photo, refused on a full disk, saves and exports once there is room', async ({ launch }) => {
  const app = await launch();
  await app.open();
  await meet(app, 'Ravi');
  await app.tap('Edit');
  await choosePhoto(app, picture(64, 64));
  await limitSpace(app, 1);
  await app.tap('Save');
  await expect(app.text(/out of space/)).toBeVisible();
  await limitSpace(app, null);
  await app.save();
  await app.tap('Back');
  await app.tap('Settings');
  expect(contentOf(await exportZip(app)).fileCount).toBe(2);
});
