import { strToU8 } from 'fflate';
import { filesHolding, limitSpace } from '../support/browserDisk';
import { expect, STAND_INS, test } from '../support/browserTest';
import { TABLET } from '../support/chromium';
import {
  eraseAll,
  exportZip,
  giveFile,
  meetOverdueFriend,
  picture,
  restoreZip,
  storedPhotos,
} from '../support/errands';
import { contentOf, offerReplacement, sampleExport } from '../support/exportZips';
import { filesOf, generateNotebook, zipOf } from '../support/generated';

const { notebook, files } = sampleExport(3, 1, 'thistle');
const renamed = (rename) =>
  Object.fromEntries(Object.entries(files).map(([path, bytes]) => [rename(path), bytes]));
const withJson = (change) =>
  zipOf({ ...files, 'notebook.json': strToU8(JSON.stringify({ ...notebook, ...change })) });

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
    [picture(8, 8), /is a picture, not an export/],
    [flipped, /isn’t a complete zip/],
    [Buffer.from(files['notebook.json']), /isn’t a zip. Pick the zip that Export made/],
    [withJson({ notes: undefined }), /has no list of notes/],
    [withJson({ details: Array(1_000_000).fill({}) }), /details.0.id .* It is missing/],
    [withJson({ schemaVersion: 3 }), /newer version/],
    [zipOf({ ...files, '../outside.jpg': strToU8('x') }), /unsafe paths/],
    [zipOf({ ...files, 'photos/huge.jpg': new Uint8Array(11 * 1024 * 1024) }), /limit is 10 MB a photo/],
    [zipOf({ 'notebook.json': files['notebook.json'] }), /photo of .* is missing/],
    [withJson({ places: [] }), /damaged at \w+.\d+.placeId/],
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

test.describe('restoring over a notebook in use', () => {
  const other = sampleExport(40, 2);
  test.beforeEach(async ({ app }) => {
    await app.open('/settings');
    await restoreZip(app, zipOf(files));
  });

  test('checks and sums up the file first, and needs the typed word', async ({ app, page }) => {
    await giveFile(app, app.row('Restore'), other.zip.subarray(0, 900));
    await expect(app.text(/isn’t a complete zip/)).toBeVisible();
    await giveFile(app, app.row('Restore'), other.zip);
    await expect(app.text(/is from \d+ \w+ 20\d\d and holds 40 people and 40 photos/)).toBeVisible();
    await app.tap('Replace everything');
    await expect(app.text('Type the word REPLACE to go on.')).toBeVisible();
    await app.tap('Close');
    expect(contentOf(await exportZip(app))).toEqual(contentOf(zipOf(files)));

    await offerReplacement(app, other.zip);
    await app.tap('Replace everything');
    await expect(app.text('Restored 40 people')).toBeVisible();
    expect(contentOf(await exportZip(app))).toEqual(contentOf(other.zip));
    expect(await storedPhotos(page)).toHaveLength(40);
  });

  test('keeps the old photos when it fails, even where the names are the same', async ({ app, page }) => {
    await offerReplacement(app, zipOf(filesOf(notebook, () => new Uint8Array(picture(4, 4)))));
    await app.failSql(/INTO settings \(id, /);
    await app.tap('Replace everything');
    await expect(app.text(/^Couldn’t restore/)).toBeVisible();
    expect(contentOf(await exportZip(app))).toEqual(contentOf(zipOf(files)));
    expect(await storedPhotos(page)).toHaveLength(3);
  });

  test('covers every screen with its progress, so no second job can begin', async ({ app, page }) => {
    await app.open();
    await app.tap('Settings');
    await offerReplacement(app, other.zip);
    await page.evaluate(() => {
      const { createWritable } = FileSystemFileHandle.prototype;
      const released = new Promise((resolve) => (window.release = resolve));
      FileSystemFileHandle.prototype.createWritable = function () {
        return released.then(() => createWritable.call(this));
      };
    });
    await app.tap('Replace everything');
    await expect(page.getByRole('progressbar', { name: 'Restoring' })).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(app.row('Delete all data')).toBeHidden();
    await page.goBack();
    await expect(page.getByRole('progressbar', { name: 'Restoring' })).toBeVisible();
    await expect(app.button('Settings')).toBeHidden();
    await page.evaluate('release()');
    await expect(app.text('Restored 40 people')).toBeVisible();
  });
});

test('a replacing restore on a full disk leaves the old notebook, and works once there is room', async ({
  launch,
}) => {
  const app = await launch();
  await app.open('/settings');
  await restoreZip(app, zipOf(files));
  await limitSpace(app, 50_000);
  const big = zipOf(filesOf(generateNotebook(3_000, 2)));
  await offerReplacement(app, big);
  await app.tap('Replace everything');
  await expect(app.text(/Couldn’t restore: this device is out of space/)).toBeVisible({ timeout: 30_000 });
  expect(contentOf(await exportZip(app))).toEqual(contentOf(zipOf(files)));
  await limitSpace(app, null);
  await offerReplacement(app, big);
  await app.tap('Replace everything');
  await expect(app.text(/^Restored 3,?000 people/)).toBeVisible({ timeout: 30_000 });
});

test('photos that are no pictures become initials, and lost ones are counted at export', async ({
  app,
  page,
}) => {
  const [empty, letter, whole] = notebook.persons.map(({ photoUri }) => photoUri);
  await app.open('/settings');
  await restoreZip(
    app,
    zipOf({ ...files, [`photos/${empty}`]: new Uint8Array(), [`photos/${letter}`]: strToU8('Hello') }),
  );
  await expect(app.text(/2 photos couldn’t be read/)).toBeVisible();
  expect(await app.sql('SELECT photoUri FROM person ORDER BY seq')).toEqual([[null], [null], [whole]]);

  await page.evaluate(
    async (name) =>
      (await (await navigator.storage.getDirectory()).getDirectoryHandle('photos')).removeEntry(name),
    whole,
  );
  expect(contentOf(await exportZip(app)).fileCount).toBe(1);
  await expect(app.text(/^1 photo couldn’t be found/)).toBeVisible();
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
    const mentions = () => filesHolding(testInfo, /quillfeather/i);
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

test('after Delete all, no search or selection stays on a tablet’s screen', async ({ app, page }) => {
  await page.setViewportSize(TABLET);
  await app.open();
  await app.capture('Quillfeather');
  await app.row('Quillfeather').click();
  await app.field('Search everything').fill('Quill');
  await app.button('Settings').first().click();
  await eraseAll(app);
  await app.tap('Back');
  await expect(app.text(/^Add the first person/)).toBeVisible();
  await expect(app.field('Search everything')).toHaveValue('');
  expect(await page.content()).not.toMatch(/Quill|isn’t in your notebook/);
});
