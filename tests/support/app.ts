import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from '@playwright/test';
import { SQL_TAP } from './sqlTap';

const startsWith = (text) => new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')}`);

/** A little longer than the time in which the app takes a second tap for a bounce. */
const PAST_A_BOUNCE_MS = 370;
const paced = new WeakSet();

/** Makes every `click()` keep a person's pace. `dblclick()`, `page.mouse` and `page.touchscreen` do not wait. */
function paceClicks(page) {
  const locators = Object.getPrototypeOf(page.locator('body'));
  if (paced.has(locators)) return;
  paced.add(locators);
  const { click } = locators;
  let clickedAt = -Infinity;
  locators.click = async function (options) {
    await sleep(Math.max(0, clickedAt + PAST_A_BOUNCE_MS - performance.now()));
    await click.call(this, options);
    clickedAt = performance.now();
  };
}

/** The app as a person sees it: things by role and name, and the common errands. */
export function drive(page, origin) {
  paceClicks(page);
  const button = (name) => page.getByRole('button', { name, exact: true });
  const field = (name) => page.getByRole('textbox', { name, exact: true });
  const app = {
    page,
    origin,
    button,
    field,
    row: (name) => page.getByRole('button', { name: startsWith(name) }),
    text: (text) => page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true }),
    heading: (name) => page.getByRole('heading', { name, exact: true }),
    dialog: (name) => page.getByRole('dialog', { name }),
    tap: (name) => button(name).click(),
    choose: (name) => page.getByRole('radio', { name, exact: true }).click(),
    tab: (name) => page.getByRole('tab', { name, exact: true }).click(),
    sql: (source, params) =>
      page.evaluate(([text, values]) => window.sqlTap.query(text, values), [source, params]),
    /** Makes every statement that matches fail, until called with null. */
    failSql: (pattern, message = 'disk I/O error') =>
      page.evaluate(
        ([source, error]) =>
          void (window.sqlTap.fail = source && ((sql) => new RegExp(source).test(sql) && error)),
        [pattern?.source, message],
      ),
    /** Waits until every write sent so far has committed. */
    async settle() {
      await page.evaluate(
        () =>
          new Promise((resolve) => {
            let timer = setTimeout(resolve, 250);
            window.sqlTap.onDone = () => {
              clearTimeout(timer);
              timer = setTimeout(resolve, 250);
            };
          }),
      );
    },
    async open(path = '/') {
      await page.goto(origin + path);
      await page.getByRole('heading').first().waitFor();
    },
    /** The browser's own text size setting, which takes hold at the next load. */
    async setTextSize(percent) {
      const devtools = await page.context().newCDPSession(page);
      await devtools.send('Page.setFontSizes', { fontSizes: { standard: (16 * percent) / 100 } });
    },
    async setHidden(isHidden) {
      await page.evaluate(
        (state) => {
          Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        },
        isHidden ? 'hidden' : 'visible',
      );
    },
    async openCapture() {
      await app.tap('Add person');
      await expect(field('Name')).toBeFocused();
    },
    async pickPlace(name) {
      await app.tap('Choose place');
      await field('Find or add a place').fill(name);
      await field('Find or add a place').press('Enter');
      await expect(button(`Remove ${name}`)).toBeVisible();
    },
    async save() {
      await app.tap('Save');
      await expect(button('Save')).toBeHidden();
      // The address follows a moment later, and a reload before then would open the sheet again.
      await expect(page).not.toHaveURL(/\/capture/);
    },
    async capture(name, detail = '', place) {
      await app.openCapture();
      await field('Name').fill(name);
      await field('One detail').fill(detail);
      if (place) await app.pickPlace(place);
      await app.save();
    },
    async startGathering(name, place) {
      await app.tab('Gatherings');
      await app.tap('Start gathering');
      await field('Gathering name').fill(name);
      if (place) await app.pickPlace(place);
      await app.tap('Start');
      await expect(app.row(name)).toBeVisible();
    },
    /** Every row of every table, to compare before and after. */
    async dump() {
      const tables = await app.sql("SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name");
      const entries = [];
      for (const [name] of tables) entries.push([name, await app.sql(`SELECT * FROM ${name}`)]);
      return Object.fromEntries(entries);
    },
  };
  return app;
}

/** Taps the database, blocks outside requests, and collects what must never happen. */
export async function watch(context, origin) {
  const faults = [];
  await context.addInitScript(SQL_TAP);
  const isOutside = (url) => url.origin !== origin && !['blob:', 'data:'].includes(url.protocol);
  await context.route(isOutside, (route) => {
    faults.push(`outside request: ${route.request().url()}`);
    return route.abort();
  });
  context.on('console', (message) => message.type() === 'error' && faults.push(`console: ${message.text()}`));
  context.on('weberror', (failure) => faults.push(`uncaught: ${failure.error().stack}`));
  return faults;
}
