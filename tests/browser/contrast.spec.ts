import { PNG } from 'pngjs';
import { expect, test } from '../support/browserTest';
import { openLivedIn } from '../support/openLivedIn';

/** Above the fade at the dock. */
const CLEAR_HEIGHT = 725;

function luminance(channels) {
  const [red, green, blue] = channels
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Each run of text with its colour and middle, after which all text is made see-through. */
function liftText() {
  const runs = [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => /\w/.test(element.textContent) && element.checkVisibility())
    .map((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      const colour = getComputedStyle(element)
        .color.match(/[\d.]+/g)
        .map(Number);
      return {
        text: element.textContent,
        colour,
        x: Math.floor(x + width / 2),
        y: Math.floor(y + height / 2),
      };
    });
  document.head.insertAdjacentHTML('beforeend', '<style>* { color: transparent !important }</style>');
  return runs;
}

// axe cannot judge text on a gradient, and here nearly all text is on one.
test('text keeps a contrast of 4.5 with the pixels behind it', async ({ app, page }) => {
  await openLivedIn(app);
  for (const path of ['/', '/gatherings', '/gathering?id=wedding', '/places', '/place?id=gym']) {
    await app.open(path);
    await expect(app.text(/Arjun|16 people/).first()).toBeVisible();
    await app.settle();
    const runs = (await page.evaluate(liftText)).filter(({ y }) => y < CLEAR_HEIGHT);
    const { data, width } = PNG.sync.read(await page.screenshot());
    const faint = runs.filter(({ colour: [red, green, blue, alpha = 1], x, y }) => {
      const ground = [...data.subarray((y * width + x) * 4).subarray(0, 3)];
      const ink = [red, green, blue].map((value, index) => value * alpha + ground[index] * (1 - alpha));
      const [dark, light] = [luminance(ink), luminance(ground)].sort((a, b) => a - b);
      return (light + 0.05) / (dark + 0.05) < 4.5;
    });
    expect(runs.length).toBeGreaterThan(8);
    expect(faint, path).toEqual([]);
  }
});
