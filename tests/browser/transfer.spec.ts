import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { strFromU8, strToU8, unzipSync } from 'fflate';
import { expect, STAND_INS, test } from '../support/browserTest';
import {
  eraseAll,
  exportZip,
  giveFile,
  meetOverdueFriend,
  picture,
  restoreZip,
  storedPhotos,
} from '../support/errands';
import { filesOf, generateNotebook, zipOf } from '../support/generated';

const notebook = generateNotebook(3, 1, { withPhotos: true });
const files = filesOf(notebook, (name) => new Uint8Array(picture(8, 8, name.charCodeAt(0))));
const renamed = (rename) =>
  Object.fromEntries(Object.entries(files).map(([path, bytes]) => [rename(path), bytes]));
const withJson = (change) =>
  zipOf({ ...files, 'notebook.json': strToU8(JSON.stringify({ ...notebook, ...change })) });

function contentOf(zip) {
  const { 'notebook.json': json, ...photos } = unzipSync(zip);
  return { ...JSON.parse(strFromU8(json)), exportedAt: null, photos };
}

for (const [how, zip] of Object.entries({
  'as exported': zipOf(files),
  'zipped again by Finder': zipOf({
    ...renamed((path) => `Mon carnet é/${path}`),
    'Mon carnet é/.DS_Store': strToU8('x'),
    '__MACOSX/Mon carnet é/._notebook.json': strToU8('x'),
  }),
  'zipped again on Windows': zipOf(renamed((path) => `export\\${path.replace('/', '\\')}`)),
})) {
  test(`a zip ${how} restores whole, photos included`, async ({ app }) => {
    await app.open('/settings');
    await restoreZip(app, zip);
    expect(contentOf(await exportZip(app))).toEqual(contentOf(zipOf(files)));
  });
}

test('each kind of bad zip gets a message naming the cause, and changes nothing', async ({ app, page }) => {
  const flipped = zipOf(files, 0);
  flipped[flipped.lastIndexOf('IDAT') + 6] ^= 0xff;
  await app.open('/settings');
  const before = await app.dump();
  for (const [zip, message] of [
    [zipOf(files).subarray(0, 900), /isn’t a complete zip/],
    [zipOf({ 'letter.txt': strToU8('Hello') }), /isn’t a Friendship Notebook export/],
    [flipped, /isn’t a complete zip/],
    [withJson({ schemaVersion: 3 }), /newer version/],
    [zipOf({ ...files, '../outside.jpg': strToU8('x') }), /unsafe paths/],
    [zipOf({ ...files, 'photos/huge.jpg': new Uint8Array(11 * 1024 * 1024) }), /limit is 10 MB a photo/],
    [zipOf({ 'notebook.json': files['notebook.json'] }), /photo of .* is missing/],
    [withJson({ places: [] }), /damaged at personPlaces.0.placeId/],
  ]) {
    await giveFile(app, app.row('Restore'), zip);
    await expect(app.text(message)).toBeVisible();
    expect(await app.dump()).toEqual(before);
    expect(await storedPhotos(page)).toEqual([]);
  }
});

test('a restore that fails at the last write leaves no row and no photo', async ({ app, page }) => {
  await app.open('/settings');
  await app.failSql(/INTO settings/, 'database or disk is full');
  await giveFile(app, app.row('Restore'), zipOf(files));
  await expect(app.text(/Couldn’t restore: this device is out of space/)).toBeVisible();
  expect(await app.sql('SELECT * FROM person')).toEqual([]);
  expect(await storedPhotos(page)).toEqual([]);
});

test('restore is refused while the notebook holds anything', async ({ app }) => {
  await app.open();
  await app.capture('Ravi');
  await app.tap('Settings');
  await app.row('Restore').click();
  await expect(app.text(/Restore needs an empty notebook/)).toBeVisible();
});

test('a long list pages in to its very end', async ({ app, page }) => {
  const many = generateNotebook(150, 2);
  await app.open('/settings');
  await restoreZip(app, zipOf(filesOf(many)));
  await app.tap('Back');
  await app.row(many.persons.at(-1).name).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 900);
    await expect(app.row(many.persons[0].name)).toBeInViewport({ timeout: 150 });
  }).toPass({ intervals: [0] });
  expect(await page.getByRole('button').count()).toBeLessThan(70);
});

test.describe('Delete all data', () => {
  test.use(STAND_INS);

  test('needs the typed word, and leaves no text, photo, draft or reminder', async ({ launch }, testInfo) => {
    const app = await launch();
    const { page } = app;
    await app.open('/settings');
    await restoreZip(app, zipOf(files));
    await app.tap('Back');
    await meetOverdueFriend(app, 'Quillfeather');
    await app.openCapture();
    await app.field('Name').fill('Quillfeather again');
    await app.tap('Close');
    await expect.poll(() => page.evaluate(() => standIns.notifications.pending.length)).toBe(60);
    const mentions = () => filesHolding(testInfo.outputPath('profile/Default/File System'), /quillfeather/i);
    expect(mentions()).not.toEqual([]);

    await app.tap('Settings');
    await app.row('Delete all data').click();
    await page.keyboard.type('yes\n');
    await expect(app.text('Type the word DELETE to go on.')).toBeVisible();
    await app.tap('Close');
    await app.tap('Discard');
    await eraseAll(app);

    expect(mentions()).toEqual([]);
    expect(await storedPhotos(page)).toEqual([]);
    expect(await page.evaluate(() => standIns.notifications.pending)).toEqual([]);
    await app.tap('Back');
    await app.capture('Ravi');
    await expect(app.row('Ravi')).toBeVisible();
  });
});

function filesHolding(folder, pattern) {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .filter((path) => pattern.test(readFileSync(path, 'latin1')));
}
