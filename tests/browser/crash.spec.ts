import { setTimeout as sleep } from 'node:timers/promises';
import { filesHolding, prepareKill } from '../support/browserDisk';
import { expect, test } from '../support/browserTest';
import { exportZip, restoreZip, storedPhotos } from '../support/errands';
import { contentOf, offerReplacement, sampleExport } from '../support/exportZips';
import { seededRandom } from '../support/generated';

const RUNS = Number(process.env.CRASH_RUNS ?? 6);

test(`killing the browser mid-capture ${RUNS} times loses no confirmed save and half-files no one`, async ({
  launch,
}) => {
  test.setTimeout(RUNS * 30_000);
  const random = seededRandom(RUNS);
  const confirmed = [];
  let app = await launch();
  await app.open();
  await app.startGathering('Wedding', 'Barn');

  for (let run = 0; run < RUNS; run++) {
    await app.openCapture();
    const kill = await prepareKill(app);
    let isKilled = false;
    setTimeout(
      () => {
        isKilled = true;
        kill();
      },
      300 + random() * 1_200,
    );
    try {
      for (let count = 0; ; count++) {
        const name = `Guest ${run}-${count}`;
        await app.field('Name').fill(name);
        await app.field('One detail').fill(`Detail of ${name}`);
        await app.tap('Save and add another');
        await app.text(`Saved ${name}`).waitFor();
        confirmed.push(name);
      }
    } catch (error) {
      if (!isKilled) throw error;
    }
    await app.page.context().close();

    app = await launch();
    await app.open();
    await app.settle();
    expect(await app.sql('PRAGMA integrity_check')).toEqual([['ok']]);
    expect(await app.sql('PRAGMA foreign_key_check')).toEqual([]);
    const filed = await app.sql(`SELECT name FROM person JOIN personSearch USING (seq)
      JOIN detail ON personId = person.id JOIN gatheringPerson USING (personId) JOIN personPlace USING (personId) ORDER BY seq`);
    expect(await app.sql('SELECT name FROM person ORDER BY seq')).toEqual(filed);
    expect(filed.flat()).toEqual(expect.arrayContaining(confirmed));
  }
  expect(confirmed.length).toBeGreaterThan(0);
});

/** Taps the button, kills the browser so much later, and opens Settings in a new one. */
async function killAfterTap(launch, app, button, delay) {
  const kill = await prepareKill(app);
  await app.tap(button);
  await sleep(delay);
  kill();
  await app.page.context().close();
  const next = await launch();
  await next.open('/settings');
  return next;
}

/** How long the job takes here, so that the kills fall inside it on any machine. */
async function timeJob(app, button, news) {
  await app.tap(button);
  const started = performance.now();
  await app.page.waitForFunction((text) => document.body.innerText.includes(text), news);
  return performance.now() - started;
}

test(`killing a replacing restore ${RUNS} times leaves one notebook or the other, photos included`, async ({
  launch,
}) => {
  test.setTimeout(RUNS * 40_000);
  const random = seededRandom(RUNS);
  const exports = [sampleExport(80, 1), sampleExport(90, 2)];
  let app = await launch();
  await app.open('/settings');
  await restoreZip(app, exports[1].zip);
  await offerReplacement(app, exports[0].zip);
  const span = await timeJob(app, 'Replace everything', 'Restored 80');

  for (let run = 0, held = 0; run < RUNS; run++) {
    await offerReplacement(app, exports[1 - held].zip);
    app = await killAfterTap(launch, app, 'Replace everything', (span * (run + random())) / RUNS);
    const content = contentOf(await exportZip(app));
    held = content.persons.length === 80 ? 0 : 1;
    expect(content).toEqual(contentOf(exports[held].zip));
    expect(await app.sql('PRAGMA integrity_check')).toEqual([['ok']]);
  }
});

test(`killing Delete all ${RUNS} times leaves everything or nothing`, async ({ launch }, testInfo) => {
  test.setTimeout(RUNS * 40_000);
  const random = seededRandom(RUNS);
  const { zip } = sampleExport(200, 1);
  async function askToErase(app, needsFilling) {
    if (needsFilling) await restoreZip(app, zip);
    await app.row('Delete all data').click();
    await app.field('Type DELETE to confirm').fill('DELETE');
  }
  let app = await launch();
  await app.open('/settings');
  await askToErase(app, true);
  const span = await timeJob(app, 'Delete everything', 'Everything was deleted');

  let wipes = 0;
  for (let run = 0, isEmpty = true; run < RUNS; run++) {
    await askToErase(app, isEmpty);
    app = await killAfterTap(launch, app, 'Delete everything', (span * (run + random())) / RUNS);
    isEmpty = (await app.sql('SELECT 1 FROM person LIMIT 1')).length === 0;
    if (isEmpty) {
      wipes++;
      expect(filesHolding(testInfo, /quillfeather/)).toEqual([]);
      expect(await storedPhotos(app.page)).toEqual([]);
    } else {
      expect(contentOf(await exportZip(app))).toEqual(contentOf(zip));
    }
  }
  expect(wipes).toBeGreaterThan(0);
});
