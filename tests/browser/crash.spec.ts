import { expect, test } from '../support/browserTest';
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
    const devtools = await app.page.context().browser().newBrowserCDPSession();
    await app.openCapture();
    const { processInfo } = await devtools.send('SystemInfo.getProcessInfo');
    let isKilled = false;
    setTimeout(
      () => {
        isKilled = true;
        for (const { id } of processInfo) process.kill(id, 'SIGKILL');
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
