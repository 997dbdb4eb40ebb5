import axe from 'axe-core';
import { expect, STAND_INS, test } from '../support/browserTest';
import { PHONE, SMALL_PHONE, TABLET } from '../support/chromium';
import { openLivedIn } from '../support/openLivedIn';

test.use(STAND_INS);

const person = '/person?id=person-0';

function withLongName({ persons }) {
  for (const index of [0, 39]) persons[index].name = 'Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh';
}

/** A route, and the buttons to press there. */
const VIEWS = [
  ...[
    '/',
    '/circle',
    '/gatherings',
    '/places',
    '/search',
    '/settings',
    '/card',
    '/capture?name=Wol',
    person,
  ].map((path) => [path]),
  ['/gathering?id=conference'],
  ['/practise?id=wedding'],
  ['/place?id=gym'],
  ['/note?id=note-80'],
  ['/capture', 'Choose place'],
  ['/gatherings', 'Start gathering'],
  [person, 'Edit'],
  [person, 'Log connect'],
  [person, 'Delete person'],
];

/** Controls that reach past the window's side, unless they are in a strip that scrolls. */
function findCutOff() {
  return [...document.querySelectorAll('[role=button], [role=heading], [role=tab], input, textarea')]
    .filter((element) => !element.closest('[aria-hidden=true], [role=group]'))
    .filter((element) => element.getBoundingClientRect().right > window.innerWidth + 1)
    .map((element) => element.ariaLabel ?? element.textContent);
}

for (const [name, viewport, textSize] of [
  ['a phone', PHONE, 100],
  ['a small phone at 200% text', SMALL_PHONE, 200],
  ['a tablet', TABLET, 100],
]) {
  test(`no view has a serious axe finding or a cut-off control on ${name}`, async ({ app, page }) => {
    test.slow();
    await page.setViewportSize(viewport);
    await app.setTextSize(textSize);
    await openLivedIn(app, '/', withLongName);
    for (const [path, ...buttons] of VIEWS) {
      await app.open(path);

      for (const button of buttons) await app.tap(button);
      await app.settle();
      await page.evaluate(axe.source);
      const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
      expect.soft([...serious, ...(await page.evaluate(findCutOff))], `${path} ${buttons}`).toEqual([]);
    }
  });
}
