import { writeFileSync } from 'node:fs';
import { strToU8 } from 'fflate';
import { expect, test } from '../support/browserTest';
import { LAUNCH } from '../support/chromium';
import { giveFile } from '../support/errands';
import { generateNotebook, zipOf } from '../support/generated';

test.use({ launchOptions: { ...LAUNCH, args: [...LAUNCH.args, '--js-flags=--max-old-space-size=512'] } });

/** fflate writes no zip64, which over 65,535 files need. The files are empty, and share one header. */
function zipOfMany(count) {
  const header = Buffer.alloc(30);
  header.writeUInt32LE(0x04034b50);
  const listing = Buffer.concat(
    Array.from({ length: count }, (_, index) => {
      const name = index.toString(36);
      const record = Buffer.alloc(46 + name.length);
      record.writeUInt32LE(0x02014b50);
      record.writeUInt16LE(name.length, 28);
      record.write(name, 46);
      return record;
    }),
  );
  const [closing64, locator, closing] = [Buffer.alloc(56), Buffer.alloc(20), Buffer.alloc(22)];
  closing64.writeUInt32LE(0x06064b50);
  closing64.writeUInt32LE(44, 4);
  [count, count, listing.length, header.length].forEach((value, index) =>
    closing64.writeUInt32LE(value, 24 + 8 * index),
  );
  locator.writeUInt32LE(0x07064b50);
  locator.writeUInt32LE(header.length + listing.length, 8);
  locator.writeUInt32LE(1, 16);
  closing.fill(0xff, 8, 20).writeUInt32LE(0x06054b50);
  return Buffer.concat([header, listing, closing64, locator, closing]);
}

const invalidRows = () =>
  zipOf({
    'notebook.json': strToU8(JSON.stringify({ ...generateNotebook(1, 1), details: Array(1e6).fill({}) })),
  });

for (const [what, makeZip, message] of [
  ['400,000 files', () => zipOfMany(400_000), /limit is 100,000 files/],
  [
    '300,000 files, whose listing is small enough to be read,',
    () => zipOfMany(300_000),
    /limit is 100,000 files/,
  ],
  ['a million invalid rows', invalidRows, /details.0.id .* It is missing/],
]) {
  test(`a zip of ${what} is refused under a 512 MB heap`, async ({ app }, testInfo) => {
    const path = testInfo.outputPath('export.zip');
    writeFileSync(path, makeZip());
    await app.open('/settings');
    await giveFile(app, app.row('Restore'), path);
    await expect(app.text(message)).toBeVisible({ timeout: 30_000 });
  });
}
