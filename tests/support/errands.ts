import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import ICAL from 'ical.js';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** Taps something that opens a file chooser, and picks these bytes or this path. */
export async function giveFile(app, opener, content, name = 'export.zip', mimeType = 'application/zip') {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles(typeof content === 'string' ? content : { name, mimeType, buffer: content });
}

export function picture(width, height, shade = 120) {
  const png = new PNG({ width, height });
  png.data.fill(Buffer.from([shade, 160, 200, 255]));
  return PNG.sync.write(png);
}

export async function choosePhoto(app, png) {
  await giveFile(app, app.button('Choose photo'), png, 'photo.png', 'image/png');
  await expect(app.dialog('Edit person').locator('img')).toBeAttached();
}

/** The names in the browser's photo folder. */
export const storedPhotos = (page) =>
  page.evaluate(async () => {
    const folder = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('photos', { create: true });
    return Array.fromAsync(folder.keys());
  });

/** From People: captures someone and opens their page. */
export async function meet(app, name, detail = '') {
  await app.capture(name, detail);
  await app.row(name).first().click();
  await expect(app.heading(name)).toBeVisible();
}

/** A phone has a Back button; on a tablet the list is already there. */
export async function backToList(app) {
  if (await app.button('Back').isVisible()) await app.tap('Back');
  await expect(app.button('Add person')).toBeVisible();
}

export async function edit(app, change) {
  await app.tap('Edit');
  await change();
  await app.save();
}

/** In Edit. */
export async function chooseMonth(app, month) {
  await app.row('Birthday').click();
  await app.choose(month);
}

export async function logConnect(app, type, daysAgo = 0, stuck = '') {
  await app.tap('Log connect');
  await app.choose(type);
  const day = await app.page.evaluate((days) => {
    const date = new Date();
    date.setDate(date.getDate() - days);
    return date.toLocaleDateString('sv');
  }, daysAgo);
  await app.page.getByLabel('Date', { exact: true }).fill(day);
  await app.field('What stuck').fill(stuck);
  await app.save();
}

/** From People: a circle member on a weekly rhythm, last visited eight days ago. */
export async function meetOverdueFriend(app, name) {
  await meet(app, name);
  await app.tap('Add to circle');
  await expect(app.button('Remove from circle')).toBeVisible();
  await edit(app, () => app.choose('Weekly'));
  await logConnect(app, 'Visit', 8);
  await backToList(app);
}

/** From Settings. */
export async function exportZip(app, timeout = 30_000) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download', { timeout }),
    app.row('Export').click(),
  ]);
  return readFileSync(await download.path());
}

/** From Settings. */
export async function restoreZip(app, zip, timeout = 30_000) {
  await giveFile(app, app.row('Restore'), zip);
  await expect(app.text(/^Restored /)).toBeVisible({ timeout });
}

/** From Settings. */
export async function eraseAll(app, timeout = 30_000) {
  await app.row('Delete all data').click();
  await app.field('Type DELETE to confirm').fill('DELETE');
  await app.tap('Delete everything');
  await expect(app.text('Everything was deleted')).toBeVisible({ timeout });
}

/** Scans a screenshot of the code, as a camera would, and parses the vCard with another library. */
export async function scanCard(app) {
  const { data, width, height } = PNG.sync.read(
    await app.page.getByRole('img', { name: /^QR code/ }).screenshot(),
  );
  return new ICAL.Component(ICAL.parse(jsQR(new Uint8ClampedArray(data), width, height).data));
}
