import { expect, STAND_INS, test } from '../support/browserTest';
import { END, error, final, interim, NEWS, REFUSALS, SPEECH_SCRIPTS } from '../support/speechScripts';

test.use(STAND_INS);

const hear = (page, ...events) => page.evaluate((played) => standIns.speech.play(played), events);
const calls = (page) => page.evaluate(() => standIns.speech.calls);
const answer = (page, command, events) =>
  page.evaluate(([name, played]) => void (standIns.speech.answers[name] = played), [command, events]);

async function startListening(app) {
  await app.tap('Dictate');
  await expect.poll(async () => (await calls(app.page)).at(-1)).toBe('start');
  await expect(app.text('Listening…')).toBeVisible();
}

for (const { title, heard, onStop, detail, news } of SPEECH_SCRIPTS) {
  test(title, async ({ app, page }) => {
    await app.open('/capture');
    await app.field('One detail').click();
    await startListening(app);
    await hear(page, ...heard);
    if (onStop) {
      await answer(page, 'stop', onStop);
      await app.tap('Dictate');
    }
    await expect(app.button('Dictate')).toHaveAttribute('aria-pressed', 'false');
    await expect(app.field('One detail')).toHaveValue(detail);
    await expect(app.text(NEWS)).toHaveText(news ? [news] : []);
    await startListening(app);
  });
}

test('three taps and no typing save a person while it still listens', async ({ app, page }) => {
  await app.open();
  await app.startGathering('Wedding', 'Barn');
  expect(await calls(page)).toEqual([]);
  await page.evaluate('window.taps = 0; addEventListener("pointerdown", () => taps++, true)');
  await app.openCapture();
  await startListening(app);
  await hear(page, interim('Ravi keeps bees'));
  await app.save();

  expect(await page.evaluate('taps')).toBe(3);
  expect(await calls(page)).toContain('stop');
  expect(await page.evaluate(() => standIns.speech.hints)).toEqual(['Barn']);
  expect(
    await app.sql(
      'SELECT name, text FROM person JOIN detail ON personId = person.id JOIN personPlace USING (personId)',
    ),
  ).toEqual([['Ravi', 'Keeps bees']]);
});

test('shows the level, other spellings and a way to put the sentence back', async ({ app, page }) => {
  await app.open('/capture');
  await startListening(app);
  await page.evaluate(() => standIns.speech.setLevel(1));
  await expect(page.getByTestId('level-bar').nth(2)).toHaveCSS('height', '28px');
  await hear(page, final('Shaun builds boats', 'Sean builds boats'));
  await app.tap('Spell it Sean');
  await expect(app.field('Name')).toHaveValue('Sean');
  await app.tap('Save and add another');

  await startListening(app);
  await hear(page, final('Mei from Porto'));
  await app.tap('Put back as heard');
  await expect(app.field('Name')).toHaveValue('Mei from Porto');
  await expect(app.field('One detail')).toHaveValue('');
});

test('a late result overwrites no typing and lands in no other form', async ({ app, page }) => {
  await app.open('/capture');
  await answer(page, 'abort', []);
  await startListening(app);
  await hear(page, interim('Rav'));
  await page.keyboard.type('i');
  await hear(page, final('Raven'));
  await expect(app.field('Name')).toHaveValue('Ravi');

  await app.tap('Save and add another');
  await app.tap('Dictate');
  await hear(page, final('Raven keeps bees'), error('aborted'), END);
  await expect(app.text('Listening…')).toBeVisible();
  await expect(app.field('Name')).toHaveValue('');
});

for (const [when, act] of [
  ['backgrounding', (app) => app.setHidden(true)],
  ['closing', (app) => app.tap('Close')],
]) {
  test(`${when} stops listening and keeps the words`, async ({ app, page }) => {
    await app.open('/capture');
    await startListening(app);
    await hear(page, interim('Ravi'));
    await act(app);
    await expect.poll(() => calls(page)).toEqual(['ask', 'start', 'abort']);
    await expect.poll(() => app.sql("SELECT content ->> 'name' FROM draft")).toEqual([['Ravi']]);
  });
}

for (const code of REFUSALS) {
  test(`${code} hides the mic, and typing works`, async ({ app, page }) => {
    await app.open('/capture');
    await answer(page, 'start', [error(code), END]);
    await app.tap('Dictate');
    await expect(app.button('Dictate')).toBeHidden();
    await page.keyboard.type('Ravi');
    await app.save();
    await expect(app.row('Ravi')).toBeVisible();
  });
}

test('Save waits for the last words, but not for long', async ({ app, page }) => {
  await app.open('/capture');
  await answer(page, 'stop', []);
  await startListening(app);
  await hear(page, interim('Mei plays the'));
  await app.tap('Dictate');
  await app.tap('Save and add another');
  await hear(page, final('Mei plays the cello'), END);
  await expect(app.text('Saved Mei')).toBeVisible();

  await startListening(app);
  await hear(page, interim('Ravi keeps bees'));
  await app.save();
  expect(await app.sql('SELECT text FROM detail')).toEqual([['Plays the cello'], ['Keeps bees']]);
});

test('speech replaces the selected word, and a tap on the other field ends listening', async ({
  app,
  page,
}) => {
  await app.open('/capture?name=Neve&detail=Rows');
  await app.field('Name').dblclick({ position: { x: 10, y: 20 } });
  await startListening(app);
  await hear(page, final('Niamh'));
  await app.field('One detail').click();
  await expect(app.button('Dictate')).toHaveAttribute('aria-pressed', 'false');
  await page.waitForTimeout(100);
  await hear(page, final('so anyway'));
  await expect(app.field('Name')).toHaveValue('Niamh');
  await expect(app.field('One detail')).toHaveValue('Rows');
});

test('one sentence is filed whole, fits above the keyboard of a small phone, and is undone whole', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 667 - 260 - 20 });
  await app.open();
  await app.capture('Kai', '', 'Corner Cafe');
  await app.openCapture();
  await startListening(app);
  const save = await app.button('Save').boundingBox();
  await hear(page, final('Um, I met Luis at the corner cafe, his number is 020 7946 0958'), END);
  for (const part of [
    app.field('Name'),
    app.button('Remove Corner Cafe'),
    app.button('Remove 020 7946 0958'),
  ]) {
    await expect(part).toBeInViewport({ ratio: 0.99 });
  }
  expect(await app.button('Save').boundingBox()).toEqual(save);
  await app.save();
  const luis = "SELECT phone FROM person JOIN personPlace ON personId = id WHERE name = 'Luis'";
  expect(await app.sql(luis)).toEqual([['020 7946 0958']]);
  await app.tap('Undo');
  await expect(app.button('Remove 020 7946 0958')).toBeVisible();
  expect(await app.sql(luis)).toEqual([]);
});
