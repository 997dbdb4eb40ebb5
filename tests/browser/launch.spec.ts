import { expect, test } from '../support/browserTest';

test('a slow opening says so, and shows no page until the notebook is open', async ({
  app,
  page,
  context,
}) => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await context.route(/worker-.*\.js/, (route) => held.then(() => route.continue()));
  await page.goto(app.origin, { waitUntil: 'commit' });
  await expect(app.text('Opening your notebook…')).toBeVisible();
  await expect(app.heading('People')).toHaveCount(0);
  release();
  await expect(app.heading('People')).toBeVisible();
  await expect(app.text('Opening your notebook…')).toHaveCount(0);
});
