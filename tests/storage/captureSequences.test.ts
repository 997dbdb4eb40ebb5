import * as fc from 'fast-check';
import { offerFacts } from '@/domain/captureOffers';
import { chipsOf, filingOf, hasWords } from '@/domain/draft';
import { captureForm, problemWith } from '@/domain/limits';
import { tidyLine } from '@/domain/text';
import { openSheet } from '../support/captureRun';
import { memoryNotebook, names } from '../support/memoryNotebook';

const SENTENCES = [
  'Ravi keeps bees',
  'I met Luis at Gym yesterday',
  'Tom and Jess just moved here',
  'Mei',
  'Ana, her number is 07700 900123',
];
const pick = (items, n) => items[n % items.length];

/** What the sheet shows, as plain values. */
function shown(draft) {
  const { day, gathering, places, pair, phone } = filingOf(draft);
  return {
    names: pair?.names ?? [tidyLine(draft.name)],
    detail: tidyLine(draft.detail),
    metAgainId: draft.metAgain?.id,
    day,
    gathering: gathering?.name ?? null,
    places: names(places).sort(),
    phone: phone?.phone,
  };
}

async function saveAndCompare(run, options) {
  const { kit, sheet } = run;
  if (problemWith(captureForm, sheet.draft)) return;
  const expected = shown(sheet.draft);
  const [lastPerson, lastDetail, lastMeeting] = ['person', 'detail', 'meeting'].map(
    (table) => kit.rows(`SELECT coalesce(max(rowid), 0) AS last FROM ${table}`)[0].last,
  );
  const receipt = await sheet.save(options);
  if (options.fails) {
    expect([sheet.draft, ...sheet.state.waiting].map(shown)).toContainEqual(expected);
    return;
  }
  run.saves++;
  expect(names(kit.rows('SELECT name FROM person WHERE seq > ?', [lastPerson]))).toEqual(
    expected.metAgainId ? [] : expected.names,
  );
  for (const id of expected.metAgainId ? [expected.metAgainId] : receipt.people.map((person) => person.id)) {
    const details = kit.rows('SELECT text FROM detail WHERE personId = ? AND rowid > ?', [id, lastDetail]);
    expect(details).toEqual(expected.detail ? [{ text: expected.detail }] : []);
    const meetings = kit.rows(
      `SELECT day, gathering.name AS gathering, place.name AS place FROM meeting
       LEFT JOIN gathering ON gathering.id = gatheringId LEFT JOIN place ON place.id = meeting.placeId
       WHERE personId = ? AND seq > ?`,
      [id, lastMeeting],
    );
    for (const meeting of meetings)
      expect(meeting).toMatchObject({ day: expected.day, gathering: expected.gathering });
    expect([meetings.length > 0, meetings.flatMap(({ place }) => place ?? []).sort()]).toEqual([
      true,
      expected.places,
    ]);
  }
  if (expected.phone) expect((await kit.notebook.getPerson(receipt.people[0].id)).phone).toBe(expected.phone);
}

const STEPS = {
  typeName: ({ sheet }, n) => sheet.type('name', pick(['Priya', 'Lena', `${sheet.draft.name} `, ''], n)),
  typeDetail: ({ sheet }, n) => sheet.type('detail', pick(['Rows', '', 'Lifts at Gym'], n)),
  say: ({ sheet }, n) => sheet.say(pick(SENTENCES, n), n % 3 ? 'name' : 'detail'),
  link: ({ sheet }, n) => sheet.link({ text: pick(SENTENCES, n) }),
  tapWord: ({ sheet }, n) =>
    sheet.draft.heard && sheet.send({ type: 'wordTapped', index: n % sheet.draft.heard.words.length }),
  async meetAgain({ sheet, kit: { notebook } }, n) {
    const person = pick([null, ...(await notebook.listPeople(3))], n);
    await sheet.send({ type: 'metAgain', person: person && (await notebook.getKnownPerson(person.id)) });
  },
  leaveOut({ sheet }, n) {
    const fact = pick(chipsOf(filingOf(sheet.draft)), n);
    return fact && sheet.send({ type: 'factLeftOut', fact });
  },
  take({ sheet }, n) {
    const fact = pick(offerFacts(sheet.draft, sheet.state.preset, sheet.reader), n);
    return fact && sheet.send({ type: 'factTaken', fact });
  },
  resume: ({ sheet }, n) =>
    sheet.state.waiting.length > 0 && sheet.send({ type: 'resumed', draft: pick(sheet.state.waiting, n) }),
  async discardAndUndo({ sheet }) {
    const { draft } = sheet;
    await sheet.send({ type: 'discarded' });
    await sheet.undo();
    expect(sheet.draft).toEqual(draft);
  },
  save: (run, n) => saveAndCompare(run, { addsAnother: n % 2 === 0 }),
  failToSave: (run, n) =>
    saveAndCompare(run, {
      addsAnother: n % 2 === 0,
      fails: true,
      meanwhile: () => n > 5 && run.sheet.type('name', 'Next'),
    }),
  async saveAndUndo(run) {
    const [before, saves] = [shown(run.sheet.draft), run.saves];
    await saveAndCompare(run, { addsAnother: true });
    if (run.saves === saves) return;
    await run.sheet.undo();
    expect(shown(run.sheet.draft)).toEqual(before);
  },
  async restart(run, n) {
    const { kit, sheet } = run;
    const kept = ({ draft, waiting }) =>
      Object.fromEntries(
        [draft, ...waiting]
          .filter((each) => hasWords(each) && !each.isUndone)
          .map((each) => [each.id, shown(each)]),
      );
    kit.passDays(n % 3);
    if (n > 5)
      await kit.startGathering(`Party ${kit.newId()}`, null, (await kit.notebook.getActiveGathering()).id);
    run.sheet = await openSheet(kit);
    expect(kept(run.sheet.state)).toEqual(kept(sheet.state));
  },
};

test('after any sequence of events, what is saved or comes back is what the sheet last showed', async () => {
  const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS), 'say', 'save'), fc.nat(9));
  let saves = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async (steps) => {
      const kit = await memoryNotebook();
      await kit.notebook.addPlace('Gym', 'gym');
      await kit.startGathering('Wedding', { id: null, name: 'Barn' });
      const run = { kit, sheet: await openSheet(kit), saves: 0 };
      for (const [name, n] of steps) await STEPS[name](run, n);
      await STEPS.restart(run, 0);
      saves += run.saves;
    }),
    { seed: 1, numRuns: 200 },
  );
  expect(saves).toBeGreaterThan(200);
});
