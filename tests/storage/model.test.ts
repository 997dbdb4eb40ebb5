import * as fc from 'fast-check';
import { indexWords } from '@/domain/indexWords';
import { digitRuns } from '@/domain/phoneDigits';
import { readExport } from '@/domain/readExport';
import { fold } from '@/domain/text';
import { memoryNotebook } from '../support/memoryNotebook';
import { ACTION_NAMES, actions, perform } from '../support/randomActions';

/** The spec's rule for the last connect, written again in SQL. */
const LAST_RESET = `SELECT max(occurredOn) AS day FROM connect AS later WHERE personId = ?1 AND (weight >= 0.6 OR
  type = 'message' AND EXISTS (SELECT 1 FROM connect WHERE personId = ?1 AND type = 'message' AND id <> later.id
    AND julianday(later.occurredOn) - julianday(occurredOn) BETWEEN 0 AND 7))`;

const restore = async (exported) => {
  const fresh = await memoryNotebook();
  await fresh.notebook.restoreAll(readExport(Buffer.from(JSON.stringify(exported))));
  return fresh;
};

async function expectInvariants({ notebook, rows, dump }) {
  const tables = dump();
  const linked = (table, column, id) => tables[table].filter((row) => row[column] === id);

  expect(rows('PRAGMA foreign_key_check')).toEqual([]);
  expect(linked('gathering', 'state', 'active').length).toBeLessThan(2);
  expect(tables.tag.filter(({ id }) => linked('personTag', 'tagId', id).length === 0)).toEqual([]);
  for (const { id, peopleCount } of await notebook.listPlaces(99)) {
    expect(await notebook.listRegulars(id, 99)).toHaveLength(peopleCount);
  }
  for (const { id, peopleCount } of await notebook.listGatherings(99)) {
    expect(await notebook.listGuests(id, 99)).toHaveLength(peopleCount);
  }

  for (const { name, folded } of [...tables.place, ...tables.gathering]) expect(folded).toBe(fold(name));
  const said = [];
  for (const { id, seq, name, phone } of tables.person) {
    const { details, gifts, tags, connects, lastConnectAt } = await notebook.getProfile(id);
    const filing = linked('meeting', 'personId', id).flatMap(({ placeId, gatheringId }) => [
      ...linked('place', 'id', placeId),
      ...linked('gathering', 'id', gatheringId),
    ]);
    const about = [...details, ...gifts, ...connects, ...filing].map(
      (entry) => entry.text ?? entry.stuck ?? entry.name,
    );
    said.push(
      ...indexWords(name).map((word) => `name ${word} ${seq}`),
      ...indexWords([...tags, ...about].join(' ')).map((word) => `about ${word} ${seq}`),
      ...digitRuns(phone ?? '').map((word) => `phone ${word} ${seq}`),
    );
    expect(lastConnectAt).toBe(rows(LAST_RESET, [id])[0].day);
  }
  for (const { seq, body, personId } of tables.note) {
    said.push(...indexWords(body).map((word) => `note ${word} ${seq}`));
    expect(linked('noteSearch', 'seq', seq)[0].owner).toBe(linked('person', 'id', personId)[0].seq);
  }
  const indexed = tables.searchWord.flatMap(({ shelf, word, holders }) =>
    holders
      .slice(1)
      .split(',')
      .map((seq) => `${shelf} ${word} ${seq}`),
  );
  expect(indexed.sort()).toEqual(said.sort());
  expect([tables.personSearch.length, tables.noteSearch.length]).toEqual([
    tables.person.length,
    tables.note.length,
  ]);
}

test('random actions keep every invariant, and export then restore gives back the same notebook', async () => {
  const effective = new Set();
  await fc.assert(
    fc.asyncProperty(actions, async (steps) => {
      const old = await memoryNotebook();
      for (const step of steps) {
        const before = JSON.stringify(old.dump());
        const refusal = await perform(old, step);
        const hasChanged = JSON.stringify(old.dump()) !== before;
        if (refusal) expect(hasChanged).toBe(false);
        if (hasChanged) effective.add(step.name);
        await expectInvariants(old);
      }

      const exported = await old.notebook.exportAll();
      const fresh = await restore(exported);
      await expectInvariants(fresh);
      expect({ ...(await fresh.notebook.exportAll()), exportedAt: 0 }).toEqual({
        ...exported,
        exportedAt: 0,
      });
      // A restore numbers the rows afresh, in the same order.
      const listed = async ({ notebook }) =>
        (await notebook.listPeople(99)).map((row) => ({ ...row, seq: 0 }));
      expect(await listed(fresh)).toEqual(await listed(old));
    }),
    { seed: 1, numRuns: 25, endOnFailure: true },
  );
  expect(ACTION_NAMES.filter((name) => !effective.has(name))).toEqual(['undo', 'passDay']);
});

test('a read whose answer a write changes is always told of it', async () => {
  await fc.assert(
    fc.asyncProperty(actions, async (steps) => {
      const kit = await memoryNotebook();
      const told = [];
      kit.notebook.subscribe((mayHaveChanged) => told.push(mayHaveChanged));
      for (const step of steps.filter(({ name }) => name !== 'passDay')) {
        const [person, place, gathering, note] = ['person', 'place', 'gathering', 'note'].map(
          (table) => kit.rows(`SELECT id FROM ${table}`)[0]?.id ?? '',
        );
        const reads = Object.entries({
          listPeople: [99],
          getProfile: [person],
          listCircle: [],
          findPeople: [99, ['a']],
          search: ['a', { people: 9, notes: 9, gatherings: 9, places: 9 }],
          findMetBefore: ['Ravi', null],
          listPlaces: [99],
          listRegulars: [place, 99],
          listLikelyPlaces: [3],
          listGatherings: [99],
          listGuests: [gathering, 99],
          getActiveGathering: [],
          listEarlyArrivals: [],
          openNote: [note],
          getCard: [],
        });
        const answers = () =>
          Promise.all(reads.map(async ([name, args]) => JSON.stringify(await kit.notebook[name](...args))));
        const before = await answers();
        told.length = 0;
        await perform(kit, step);
        const stale = reads.map(([name]) => told.some((mayHaveChanged) => mayHaveChanged(name)));
        const missed = (await answers()).flatMap((answer, at) =>
          answer !== before[at] && !stale[at] ? reads[at][0] : [],
        );
        expect(missed).toEqual([]);
      }
    }),
    { seed: 2, numRuns: 10, endOnFailure: true },
  );
});

test('restoring drops contact ids', async () => {
  const old = await memoryNotebook();
  const { id } = (await old.capture('Ravi')).person;
  await old.notebook.linkContact(id, '42', { name: 'Ravi', phones: [] });
  const { notebook } = await restore(await old.notebook.exportAll());
  expect(await notebook.getProfile(id)).toMatchObject({ name: 'Ravi', contactId: null });
  expect((await notebook.getContactLink(id)).written).toEqual({ phones: [] });
});
