import { expect, test } from '../support/browserTest';
import { meet } from '../support/errands';

test.use({ hasTouch: true });

const FINGER_DOWN_MS = 40;
const REST_MS = 500;

/** Touches one point after another. Each carries its own time, so a busy machine cannot stretch the gap. */
async function touch(page, points, gap) {
  const devtools = await page.context().newCDPSession(page);
  const start = Date.now();
  for (const [index, point] of points.entries()) {
    for (const [type, touchPoints, after] of [
      ['touchStart', [point], 0],
      ['touchEnd', [], FINGER_DOWN_MS],
    ]) {
      const at = start + index * gap + after;
      await page.waitForTimeout(Math.max(0, at - Date.now()));
      await devtools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: at / 1000 });
    }
  }
  await page.waitForTimeout(REST_MS);
}

async function centreOf(target) {
  await target.scrollIntoViewIfNeeded();
  await target.page().waitForTimeout(REST_MS);
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const names = async (app) => (await app.sql('SELECT name FROM person')).flat();

for (const gap of [120, 300]) {
  test.describe(`two taps ${gap} ms apart`, () => {
    async function bounceOn(target, shift = { x: 0, y: 0 }) {
      const { x, y } = await centreOf(target);
      const point = { x: x + shift.x, y: y + shift.y };
      await touch(target.page(), [point, { x: point.x + 3, y: point.y - 3 }], gap);
    }

    test('on + save no draft, and leave the keys with Name', async ({ app }) => {
      await app.open();
      await app.openCapture();
      await app.field('Name').fill('Half a na');
      await app.tap('Close');
      await bounceOn(app.button('Add person'));
      await expect(app.field('Name')).toHaveValue('Half a na');
      await expect(app.field('Name')).toBeFocused();
      expect(await names(app)).toEqual([]);
    });

    test('on Undo in the sheet keep the words', async ({ app }) => {
      await app.open('/capture');
      await app.field('Name').fill('Ravi');
      await app.tap('Save and add another');
      await bounceOn(app.button('Undo'));
      await expect(app.field('Name')).toHaveValue('Ravi');
      expect(await names(app)).toEqual([]);
    });

    test('on a detail low on the page open it and delete nothing', async ({ app, page }) => {
      await app.open();
      await meet(app, 'Ravi', 'Keeps bees');
      const { y } = await centreOf(app.row('Keeps bees'));
      // The row is brought to where the sheet's Delete will stand.
      await page.setViewportSize({ width: 390, height: Math.round(y) + 37 });
      await bounceOn(app.row('Keeps bees'), { x: -90, y: 0 });
      await expect(app.field('Detail')).toHaveValue('Keeps bees');
      const { y: top, height } = await app.button('Delete').boundingBox();
      expect(Math.abs(top + height / 2 - y)).toBeLessThan(height / 2);
    });

    test('on "Add to circle" and a "Met before?" card leave them on', async ({ app }) => {
      await app.open();
      await meet(app, 'Ravi');
      await bounceOn(app.button('Add to circle'));
      await expect(app.button('Remove from circle')).toBeVisible();
      await app.open('/capture');
      await app.field('Name').fill('Rav');
      await bounceOn(app.row('Met again: Ravi'));
      await expect(app.row('Met again: Ravi')).toHaveAttribute('aria-pressed', 'true');
    });

    test('on the gathering chip leave its place', async ({ app }) => {
      await app.open();
      // The names are as wide as each other, so that the place's button comes under the finger.
      await app.startGathering('Barn dance', 'Dance barn');
      await app.openCapture();
      const finger = await centreOf(app.button('Remove Barn dance'));
      await bounceOn(app.button('Remove Barn dance'));
      await expect(app.button('Remove Barn dance')).toBeHidden();
      const place = await centreOf(app.button('Remove Dance barn'));
      expect(Math.hypot(place.x - finger.x, place.y - finger.y)).toBeLessThan(12);
    });

    test('on Start, End gathering, a game choice and Next each act once', async ({ app, page }) => {
      await app.open('/gatherings');
      await app.tap('Start gathering');
      await app.field('Gathering name').fill('Wedding');
      await bounceOn(app.button('Start'));
      await expect(app.heading('Gatherings')).toBeVisible();
      const names = ['Ravi', 'Mei', 'Kai', 'Ana'];
      for (const [index, name] of names.entries()) await app.capture(name, `Table ${index}`);
      await app.row('Wedding').click();
      await bounceOn(app.button('End gathering'));
      await app.dialog('Wedding has ended').getByRole('button', { name: 'Practise names' }).click();
      const choices = page.getByRole('group', { name: 'Names' }).getByRole('button');
      const asked = names[(await app.text(/^Table/).textContent()).split(' ')[1]];
      await bounceOn(choices.filter({ hasNotText: asked }).first());
      await expect(app.text(/hat’s \w+\.$/)).toBeVisible();
      await bounceOn(app.button('Next'));
      await expect(choices).toHaveCount(4);
    });

    test('on Settings and Export give one page and one file', async ({ app, page }) => {
      const files = [];
      page.on('download', (file) => files.push(file));
      await app.open();
      await bounceOn(app.button('Settings'));
      await expect(app.heading('Settings')).toBeVisible();
      await bounceOn(app.row('Export'));
      await expect(app.row('Export')).toContainText('Last made');
      await app.tap('Back');
      await expect(app.heading('People')).toBeVisible();
      expect(files).toHaveLength(1);
    });
  });
}

test('quick taps on different spots all count, and so do quick keys on one', async ({ app, page }) => {
  await app.open();
  await meet(app, 'Ravi');
  const points = [await centreOf(app.button('Add to circle')), await centreOf(app.button('Edit'))];
  await touch(page, points, 120);
  await page.keyboard.press('Escape');
  await app.button('Remove from circle').press('Enter');
  await app.button('Add to circle').press('Enter');
  await expect(app.button('Remove from circle')).toBeVisible();
});

test('a second tap that strays onto a Delete that has just appeared deletes nothing', async ({
  app,
  page,
}) => {
  await app.open();
  await meet(app, 'Ravi', 'Keeps bees');
  const { x, y } = await centreOf(app.row('Keeps bees'));
  await page.setViewportSize({ width: 390, height: Math.round(y) + 37 });
  await touch(
    page,
    [
      { x: x - 90, y },
      { x: x - 120, y },
    ],
    300,
  );
  await expect(app.field('Detail')).toHaveValue('Keeps bees');
});
