import { expect, test } from '../support/browserTest';
import { PHONE, TABLET } from '../support/chromium';
import { openLivedIn } from '../support/openLivedIn';

const EMPTY_PANE = 'Choose someone to see what you’ve kept.';

for (const [width, textSize] of [
  [360, 131.25],
  [320, 200],
]) {
  test(`rows keep their photos at ${width} wide with ${textSize}% text`, async ({ app, page }) => {
    await page.setViewportSize({ width, height: 740 });
    await app.setTextSize(textSize);
    await openLivedIn(app);
    await expect(app.row('Lucia Ferrari').locator('img')).toBeAttached();
  });
}

for (const width of [600, 744]) {
  test(`list and page stand side by side at ${width} wide`, async ({ app, page }) => {
    await page.setViewportSize({ width, height: 1024 });
    await openLivedIn(app);
    await app.row('Arjun').click();
    await expect(app.heading('Arjun')).toBeInViewport();
    await expect(app.heading('People')).toBeInViewport();
  });
}

test('a page opened while narrow joins its list on widening, once its sheet is closed', async ({
  app,
  page,
}) => {
  await openLivedIn(app, '/places');
  await app.row('Little Fern').click();
  await app.tap('Edit');
  await app.field('Place name').fill('Big Fern');
  await page.setViewportSize(TABLET);
  await expect(app.field('Place name')).toHaveValue('Big Fern');
  await app.save();
  await expect(app.heading('Places')).toBeVisible();
  await expect(app.heading('Big Fern')).toBeVisible();

  await page.setViewportSize(PHONE);
  await app.tap('Back');
  await app.row('Lisbon').click();
  await app.tap('Back');
  await page.setViewportSize(TABLET);
  await expect(app.text('Choose a place to see who you met there.')).toBeVisible();
});

/** Words of up to twelve letters that run over two lines. */
function findBrokenWords() {
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const broken = [];
  while (texts.nextNode()) {
    for (const { 0: word, index } of texts.currentNode.data.matchAll(/\b[a-z]{2,12}\b/gi)) {
      const range = new Range();
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) broken.push(word);
    }
  }
  return broken;
}

test('no word breaks in a tablet’s panes at 200% text', async ({ app, page }) => {
  await page.setViewportSize({ width: 744, height: 1133 });
  await app.setTextSize(200);
  await openLivedIn(app);
  for (const [tab, row] of [
    ['Gatherings', 'Spring wedding'],
    ['Places', 'Northside Climbing'],
  ]) {
    await app.tab(tab);
    await app.row(row).click();
    await expect(app.button('New person')).toBeVisible();
    expect(await page.evaluate(findBrokenWords)).toEqual([]);
  }
});

test('a selection that is deleted from elsewhere leaves the empty pane', async ({ app, page }) => {
  await page.setViewportSize(TABLET);
  await app.open();
  await app.capture('Ana');
  await app.row('Ana').click();
  await expect(app.text(EMPTY_PANE)).toBeHidden();
  await app.tap('Undo');
  await expect(app.text(EMPTY_PANE)).toBeVisible();
});
