import * as fc from 'fast-check';
import { memoryNotebook, names, personForm } from '../support/memoryNotebook';

const PHONE = { kind: 'phone', phone: '07700 900123' };
const BIRTHDAY = { kind: 'birthday', birthdayDay: 3, birthdayMonth: 5, birthdayYear: null };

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
  const { notebook, capture } = await memoryNotebook();
  const place = await notebook.addPlace(first, 'other');
  await expect(notebook.addPlace(second, 'other')).rejects.toThrow(
    `You already have a place called ${first}.`,
  );
  await capture('Ravi', '', { place: { id: null, name: second } });
  expect(await notebook.listPlaces(9)).toMatchObject([{ id: place.id, peopleCount: 1 }]);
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
    const { notebook, capture, draft, startGathering, dump, failAtEachStatement } = await memoryNotebook();
    const known = (await capture('Ravi')).person;
    await notebook.setInCircle(known.id, true);
    await startGathering('Wedding', await notebook.addPlace('Barn', 'other'));
    const metAgainId = kind === 'a new person' ? null : known.id;
    const unsaved = await draft('Ravi', 'Keeps bees', {
      place: { id: null, name: 'Gym' },
      metAgainId,
      facts: [PHONE, BIRTHDAY],
    });
    await notebook.keepDraft('capture', unsaved.id, unsaved);
    const before = dump();
    const failures = await failAtEachStatement(
      () => notebook.saveCapture(unsaved),
      () => expect(dump()).toEqual(before),
    );
    expect(failures).toBeGreaterThan(10);
  },
);

test('a number, a birthday, a day and a second person are filed with the capture', async () => {
  const { notebook, capture } = await memoryNotebook();
  const facts = [
    PHONE,
    BIRTHDAY,
    { kind: 'day', day: '2027-01-05' },
    { kind: 'pair', names: ['Tom', 'Jess'] },
  ];
  const { people } = await capture('Tom and Jess', 'Just moved here', {
    facts,
    place: { id: null, name: 'School' },
  });
  const both = { details: [{ text: 'Just moved here' }], places: [{ name: 'School' }] };
  expect(await Promise.all(people.map(({ id }) => notebook.getProfile(id)))).toMatchObject([
    { ...both, name: 'Tom', phone: PHONE.phone, birthdayDay: 3, birthdayMonth: 5 },
    { ...both, name: 'Jess', phone: null, birthdayDay: null },
  ]);
  expect((await notebook.exportAll()).meetings).toMatchObject(
    Array(2).fill({ day: '2027-01-05', isTimed: false }),
  );
});

test('meeting a circle friend again counts as one visit that day, unless the chip is taken off', async () => {
  const { notebook, capture, draft, passDays } = await memoryNotebook();
  const { id } = (await capture('Ana')).person;
  await notebook.setInCircle(id, true);
  passDays(40);
  await notebook.saveCapture({ ...(await draft('Ana', '', { metAgainId: id })), leftOut: ['visit'] });
  expect((await notebook.getProfile(id)).connects).toEqual([]);
  for (const detail of ['New job', 'New flat']) await capture('Ana', detail, { metAgainId: id });
  expect(await notebook.getProfile(id)).toMatchObject({
    lastConnectAt: '2027-02-15',
    connects: [{ type: 'visit' }],
  });
});

describe('Met before?', () => {
  test('offers whole names, then people known at the place, then the newest', async () => {
    const { notebook, capture } = await memoryNotebook();
    const place = await notebook.addPlace('Gym', 'gym');
    await capture('Sam', 'Cellist');
    await capture('Samuel', 'Lifts', { place });
    for (const name of ['Samira', 'Jo Samson', 'Osama']) await capture(name);
    expect(names(await notebook.findMetBefore('sam', null))).toEqual([
      'Sam',
      'Jo Samson',
      'Samira',
      'Samuel',
    ]);
    expect(await notebook.findMetBefore('sam', place.id)).toMatchObject([
      { name: 'Sam', detail: 'Cellist', metAt: null },
      { name: 'Samuel', detail: 'Lifts', metAt: 'Gym' },
      { name: 'Jo Samson' },
      { name: 'Samira' },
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
    place: fc.nat(3),
    facts: fc.subarray([PHONE, BIRTHDAY]),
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
          { id: null, name: 'New café' },
        ];
        for (const { name, detail, place, facts, again, daysLater, newGathering } of steps) {
          passDays(daysLater);
          const active = await notebook.getActiveGathering();
          if (newGathering) await startGathering('Party', places[daysLater], active?.id);
          const people = await notebook.listPeople(9);
          const options = {
            facts,
            place: places[place],
            metAgainId: people[(again ?? NaN) % people.length]?.id ?? null,
          };

          if (people[0]) await notebook.setInCircle(people[0].id, true);
          const before = dump();
          const receipt = await capture(name, detail, options);
          expect(await notebook.undoCapture(receipt)).toMatchObject({
            detail,
            chosen: receipt.draft.chosen,
            isUndone: true,
          });
          expect(dump()).toEqual(before);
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
    expect(await notebook.canUndoCapture(receipt)).toBe(false);
    await expect(notebook.undoCapture(receipt)).rejects.toThrow(/has changed since/);
    expect((await notebook.openNote('note')).body).toBe('A long talk');
  });
});

test('fast typing makes one draft write, which never outlives the save', async () => {
  const kit = await memoryNotebook();
  const { notebook, connection } = kit;
  const draft = await kit.draft('Ravi');
  let draftWrites = 0;
  connection.before = (sql) => void (draftWrites += Number(sql.includes('INTO draft')));
  await Promise.all([
    ...['R', 'Ra', 'Rav', 'Ravi'].map((name) => notebook.keepDraft('capture', draft.id, { ...draft, name })),
    notebook.listDrafts().then((drafts) => expect(drafts).toEqual([draft])),
    notebook.saveCapture(draft),
  ]);
  expect(draftWrites).toBe(1);
  expect(await notebook.listDrafts()).toEqual([]);
});

test('a waiting draft follows renames, and lets go of what was deleted', async () => {
  const { notebook, capture, draft, startGathering } = await memoryNotebook();
  const { id } = (await capture('Pryia')).person;
  const gym = await notebook.addPlace('Gym', 'gym');
  const gatheringId = await startGathering('Party');
  const waiting = await draft('Pryia', 'Runs', { metAgainId: id, place: gym });
  await notebook.keepDraft('capture', waiting.id, waiting);
  await notebook.editPerson(id, personForm({ name: 'Priya' }), null);
  await notebook.editPlace(gym.id, 'Pool', 'gym');
  expect(await notebook.listDrafts()).toMatchObject([
    { name: 'Priya', metAgain: { id }, chosen: [{ name: 'Pool' }] },
  ]);

  await notebook.deletePerson(id);
  await notebook.deletePlace(gym.id);
  await notebook.deleteGathering(gatheringId);
  expect(await notebook.listDrafts()).toMatchObject([
    { detail: 'Runs', metAgain: null, preset: [], chosen: [] },
  ]);
});
