import * as fc from 'fast-check';
import { memoryNotebook, names } from '../support/memoryNotebook';

test.each([
  'Tanaka',
  'Da’nel',
  'van Oort',
  'Jo3',
  'Red scarf?',
  '王小明',
  'محمد',
  "'); DROP TABLE person; --",
])('the name %s is kept as typed', async (name) => {
  const { notebook, capture } = await memoryNotebook();
  await capture(`  ${name.replace(' ', ' \t ')}\n`);
  expect(await notebook.listPeople(9)).toMatchObject([{ name, detail: null }]);
});

test('limits count code points, and nothing is cut', async () => {
  const { notebook, capture } = await memoryNotebook();
  await capture('𠮷'.repeat(100), '🐝'.repeat(500));
  await expect(capture('a'.repeat(101))).rejects.toThrow(
    'A name can have up to 100 characters. This has 101.',
  );
  await expect(capture('Ravi', 'a'.repeat(501))).rejects.toThrow(/up to 500/);
  await expect(capture('\u200b \0')).rejects.toThrow('Enter a name.');
  expect(await notebook.listPeople(9)).toMatchObject([{ name: '𠮷'.repeat(100), detail: '🐝'.repeat(500) }]);
});

test('a capture links the gathering, its place and the picked place', async () => {
  const { notebook, capture, startGathering } = await memoryNotebook();
  await startGathering('Wedding', await notebook.addPlace('Barn', 'other'));
  const { person } = await capture('Ravi', 'Keeps bees', { place: await notebook.addPlace('Gym', 'gym') });
  const profile = await notebook.getProfile(person.id);
  expect(names(profile.gatherings)).toEqual(['Wedding']);
  expect(names(profile.places).sort()).toEqual(['Barn', 'Gym']);
});

test('a place counts the days on which someone was met, and lists the most frequent first', async () => {
  const { notebook, capture, passDays } = await memoryNotebook();
  const place = await notebook.addPlace('Gym', 'gym');
  const ana = (await capture('Ana', '', { place })).person.id;
  const kai = (await capture('Kai', '', { place })).person.id;
  await capture('Lee', '', { place });
  await capture('Kai', '', { place, metAgainId: kai });
  passDays(1);
  await capture('Ana', 'Lifts', { place, metAgainId: ana });
  await capture('Ana', '', { place, metAgainId: ana });
  const regulars = await notebook.listRegulars(place.id, 9);
  expect(regulars.map(({ name, metCount }) => `${name} ${metCount}`)).toEqual(['Ana 2', 'Kai 1', 'Lee 1']);
});

test.each([
  ['Gym', 'gym '],
  ['Зал', 'зал'],
  ['Café', 'CAFE\u0301'],
  ['Straße', 'STRASSE'],
])('the places %s and %s are one', async (first, second) => {
  const { notebook } = await memoryNotebook();
  const place = await notebook.addPlace(first, 'other');
  await expect(notebook.addPlace(second, 'other')).rejects.toThrow(
    `You already have a place called ${first}.`,
  );
  expect((await notebook.findOrAddPlace(second)).id).toBe(place.id);
});

test('places come most recently used first', async () => {
  const { notebook, capture } = await memoryNotebook();
  const place = await notebook.addPlace('Gym', 'gym');
  await notebook.addPlace('Choir', 'other');
  expect(names(await notebook.listPlaces(9))).toEqual(['Choir', 'Gym']);
  await capture('Ravi', '', { place });
  expect(names(await notebook.listPlaces(9))).toEqual(['Gym', 'Choir']);
});

test('deleting a gathering or a place deletes no person', async () => {
  const { notebook, capture, startGathering } = await memoryNotebook();
  const place = await notebook.addPlace('Barn', 'other');
  const gatheringId = await startGathering('Wedding', place);
  const { person } = await capture('Ravi');
  await notebook.deletePlace(place.id);
  await notebook.deleteGathering(gatheringId);
  expect(await notebook.getProfile(person.id)).toMatchObject({ name: 'Ravi', places: [], gatherings: [] });
});

test.each(['a new person', 'a repeat meeting'])(
  'a failure at any statement of %s changes nothing',
  async (kind) => {
    const { notebook, connection, capture, startGathering, dump } = await memoryNotebook();
    const known = await capture('Ravi');
    await startGathering('Wedding', await notebook.addPlace('Barn', 'other'));
    const place = await notebook.addPlace('Gym', 'gym');
    const metAgainId = kind === 'a new person' ? null : known.person.id;
    const before = dump();

    let failures = 0;
    for (;;) {
      let seen = 0;
      connection.before = () => {
        if (seen++ === failures) throw new Error('disk I/O error');
      };
      if (await capture('Ravi', 'Keeps bees', { place, metAgainId }).catch(() => null)) break;
      expect(dump()).toEqual(before);
      failures++;
    }
    expect(failures).toBeGreaterThan(8);
  },
);

describe('Met before?', () => {
  test('offers three: whole names, then people known at the place, then the newest', async () => {
    const { notebook, capture } = await memoryNotebook();
    const place = await notebook.addPlace('Gym', 'gym');
    await capture('Sam', 'Cellist');
    await capture('Samuel', 'Lifts', { place });
    for (const name of ['Samira', 'Jo Samson', 'Osama']) await capture(name);
    expect(names(await notebook.findMetBefore('sam', null))).toEqual(['Sam', 'Jo Samson', 'Samira']);
    expect(await notebook.findMetBefore('sam', place.id)).toMatchObject([
      { name: 'Sam', detail: 'Cellist', metAt: null },
      { name: 'Samuel', detail: 'Lifts', metAt: 'Gym' },
      { name: 'Jo Samson' },
    ]);
  });

  test.each([
    ['Seán', 'sean'],
    ['王小明', '小明'],
    ['Mei Lin', 'lin m'],
  ])('finds %s from %s', async (name, typed) => {
    const { notebook, capture } = await memoryNotebook();
    await capture(name);
    expect(names(await notebook.findMetBefore(typed, null))).toEqual([name]);
  });
});

describe('Undo', () => {
  const step = fc.record({
    name: fc.constantFrom('Ana', 'Kai', 'Seán', '王'),
    detail: fc.constantFrom('', 'Keeps bees', 'Rows'),
    place: fc.nat(2),
    again: fc.option(fc.nat()),
    daysLater: fc.nat(2),
    newGathering: fc.boolean(),
  });

  test('restores the database after any capture, and gives the words back', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 1, maxLength: 8 }), async (steps) => {
        const { notebook, capture, startGathering, passDays, dump } = await memoryNotebook();
        const places = [
          null,
          await notebook.addPlace('Gym', 'gym'),
          await notebook.addPlace('Barn', 'other'),
        ];
        for (const { name, detail, place, again, daysLater, newGathering } of steps) {
          passDays(daysLater);
          const active = await notebook.getActiveGathering();
          if (newGathering) await startGathering('Party', places[daysLater], active?.id);
          const people = await notebook.listPeople(9);
          const options = {
            place: places[place],
            metAgainId: people[(again ?? NaN) % people.length]?.id ?? null,
          };

          const before = dump();
          const receipt = await capture(name, detail, options);
          await notebook.undoCapture(receipt);
          expect({ ...dump(), draft: [] }).toEqual({ ...before, draft: [] });
          expect((await notebook.listDrafts()).at(-1)).toMatchObject({ name, detail });
          await capture(name, detail, options);
        }
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  test('is refused once something else was written about the person', async () => {
    const { notebook, capture } = await memoryNotebook();
    const receipt = await capture('Ravi');
    await notebook.saveNote(receipt.person.id, 'note', 'A long talk');
    await expect(notebook.undoCapture(receipt)).rejects.toThrow(/has changed since/);
    expect((await notebook.openNote('note')).body).toBe('A long talk');
  });
});

test('fast typing makes one draft write, which never outlives the save', async () => {
  const { notebook, connection } = await memoryNotebook();
  let draftWrites = 0;
  connection.before = (sql) => void (draftWrites += Number(sql.includes('INSERT INTO draft')));
  const draft = { id: 'draft', name: 'Ravi', detail: '', place: null };
  await Promise.all([
    ...['R', 'Ra', 'Rav', 'Ravi'].map((name) => notebook.keepDraft({ ...draft, name })),
    notebook.listDrafts().then((drafts) => expect(drafts).toEqual([draft])),
    notebook.saveCapture({ draft, metAgainId: null, gatheringId: null, gatheringPlaceId: null }),
  ]);
  expect(draftWrites).toBe(1);
  expect(await notebook.listDrafts()).toEqual([]);
});
