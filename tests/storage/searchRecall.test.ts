import { couldBeName } from '@/domain/query';
import { locate } from '@/domain/snippet';
import { memoryNotebook, names, personForm } from '../support/memoryNotebook';

const LIMITS = { people: 9, notes: 9, gatherings: 9, places: 9 };

// The people and the searches are model-labelled.
async function filledNotebook() {
  const kit = await memoryNotebook();
  const { notebook, capture, startGathering } = kit;
  const add = async (...args) => (await capture(...args)).person.id;
  const cafe = await notebook.addPlace('Corner Café', 'cafe');
  const lisbon = await notebook.addPlace('Lisbon', 'city');
  await add('Luis', 'Does the crossword', { place: cafe });
  await add('Ana', '', { place: lisbon });
  await add('Sarah Cole', 'Dentist');
  await add('Steven', 'Climbs on Sundays');
  await add('Kathryn', 'Prefers e-mail');
  await add('Jean-Luc', 'Bakes sourdough');
  await add('William');
  await notebook.saveNote(await add('Mei', 'Teacher'), 'mei', 'Tunes her own harpsichord.');
  await notebook.saveNote(await add('Ravi'), 'ravi', 'Loves gardening');
  for (const [name, phone] of [
    ['Jonas', '+49 1234 56789'],
    ['Edith', '07700 900123'],
  ]) {
    await notebook.editPerson(await add(name), personForm({ name, phone }), null);
  }
  await startGathering('DevNorth conference');
  await add('Sarah', 'Builds robots');
  await startGathering('Tom’s wedding', null, (await notebook.getActiveGathering()).id);
  await add('Priya', 'Ran a marathon');
  return { ...kit, cafe, find: (typed) => notebook.search(typed, LIMITS) };
}

describe('a person is found', () => {
  let find;
  beforeAll(async () => ({ find } = await filledNotebook()));

  test.each([
    ['DevNorth Sarah', 'Sarah', ['At DevNorth conference']],
    ['Sarah from the conference', 'Sarah', ['At DevNorth conference']],
    ['cafe crossword', 'Luis', ['At Corner Café']],
    ['marathon wedding', 'Priya', ['At Tom’s wedding']],
    ['Ana Lisbon', 'Ana', ['At Lisbon']],
    ['lisbon', 'Ana', ['At Lisbon']],
    ['devnorth', 'Sarah', ['At DevNorth conference']],
    ['mei harpsichord', 'Mei', ['Note: Tunes her own harpsichord.']],
    ['teacher harpsichord', 'Mei', ['Note: Tunes her own harpsichord.']],
    ['Ravi gardening', 'Ravi', ['Note: Loves gardening']],
    ['email', 'Kathryn', []],
    ['jeanluc', 'Jean-Luc', []],
    ...[
      '56789',
      '01234 56789',
      '+49123456789',
      '0049 (0)1234-567',
      '+49 (0)1234 56789',
      '34 567',
      'jonas 789',
      '٥٦٧٨٩',
    ].map((typed) => [typed, 'Jonas', ['+49 1234 56789']]),
    ...['+44 7700 900123', '+447700', '07700900123', '900 123'].map((typed) => [
      typed,
      'Edith',
      ['07700 900123'],
    ]),
  ])('by "%s"', async (typed, name, clues) => {
    expect((await find(typed)).people).toMatchObject([{ name, clues, nearWords: [] }]);
  });

  test.each([
    ['Stephen', 'Steven', 'Steven'],
    ['Catherine', 'Kathryn', 'Kathryn'],
    ['Bill', 'William', 'William'],
    ['climbing', 'Steven', 'Climbs'],
    ['baking', 'Jean-Luc', 'Bakes'],
    ['harpsicord', 'Mei', 'harpsichord'],
    ['sara lisbn', null],
    ['ana lisbn', 'Ana', 'Lisbon'],
    ['+33 1234 56789', null],
  ])('nearly, or not at all, by "%s"', async (typed, name, word = '') => {
    expect((await find(typed)).people).toMatchObject(name ? [{ name, nearWords: [word] }] : []);
  });

  test('whichever letter slips, and however', async () => {
    const word = 'sourdough';
    for (let at = 0; at < word.length; at++) {
      const [before, after] = [word.slice(0, at), word.slice(at + 1)];
      const swapped = before + after.charAt(0) + word[at] + after.slice(1);
      for (const typed of [`${before}x${after}`, before + after, `${before}x${word.slice(at)}`, swapped]) {
        expect([typed, names((await find(typed)).people)]).toEqual([typed, ['Jean-Luc']]);
      }
    }
  });

  test('with their note, which tells where to open it', async () => {
    for (const [typed, isNear] of [
      ['mei harpsichord', false],
      ['harpsicord', true],
    ]) {
      const { notes } = await find(typed);
      expect(notes).toMatchObject([{ id: 'mei', personName: 'Mei', isNear }]);
      expect(locate(notes[0].body, notes[0].find)).toEqual({ start: 14, end: 25 });
    }
    expect((await find('mei')).notes).toEqual([]);
  });
});

test.each([
  ['Mei Ling', 'Meiling', 'Mei Ling'],
  ['Mary Ann Lee', 'maryann lee', 'Mary Ann'],
  ['王 小明', '王小明', '王 小明'],
  ['Doctor Amara Okafor', 'Dr. Okafor', 'Doctor'],
  ['Dr. Amara Okafor', 'doctor okafor', 'Dr'],
])('%s is a near match for "%s"', async (name, typed, word) => {
  const { notebook, capture } = await memoryNotebook();
  for (const each of [name, 'Mei Chen', 'Ling Wu', 'Sam Okafor']) await capture(each);
  expect((await notebook.search(typed, LIMITS)).people).toMatchObject([{ name, nearWords: [word] }]);
});

test('whole words come before starts, then parts, then near matches', async () => {
  const { notebook, capture } = await memoryNotebook();
  await capture('Noor', 'Loves art.');
  await capture('Kai', 'Artichokes');
  for (let count = 0; count < 30; count++) await capture('Guest', 'At the party');
  await capture('Arthur');
  await capture('Lee', 'Martial arts');
  expect(names((await notebook.search('art', LIMITS)).people).slice(0, 5)).toEqual([
    'Noor',
    'Arthur',
    'Lee',
    'Kai',
    'Guest',
  ]);

  for (const name of ['Stephen', 'Stephenson', 'Steven']) await capture(name);
  expect(names((await notebook.search('stephen', LIMITS)).people)).toEqual([
    'Stephen',
    'Stephenson',
    'Steven',
  ]);
});

test('a search follows renaming and deleting at once, and no deleted word stays', async () => {
  const { notebook, find, cafe, dump } = await filledNotebook();
  const found = async (typed) => names((await find(typed)).people);
  expect(await found('corner')).toEqual(['Luis']);
  await notebook.editPlace(cafe.id, 'Bakery', 'cafe');
  expect([await found('corner'), await found('bakery luis')]).toEqual([[], ['Luis']]);
  await notebook.deletePlace(cafe.id);
  await notebook.deletePerson((await find('mei')).people[0].id);
  expect([await found('bakery luis'), await found('harpsichord')]).toEqual([[], []]);
  expect(JSON.stringify(dump())).not.toMatch(/corner|bakery|harpsichord|teacher/i);

  await notebook.eraseAll();
  expect([await found('a'), dump().searchWord]).toEqual([[], []]);
});

test('a failed write leaves search as it was', async () => {
  const { notebook, find, failAtEachStatement } = await filledNotebook();
  const before = await find('harpsichord');
  await failAtEachStatement(
    () => notebook.saveNote(before.people[0].id, 'mei', 'Plays the oboe'),
    async () => expect([await find('harpsichord'), (await find('oboe')).people]).toEqual([before, []]),
  );
  expect(names((await find('oboe')).people)).toEqual(['Mei']);
});

test('only what could be a name is offered for adding', () => {
  const offered = ['Noor', 'anne-marie o’brien', '王小明', 'J. R. Smith', 'कोमल', 'He Wei', 'An Nguyen'];
  const not = [
    '56789',
    '+49 1234',
    '%',
    'a@b.org',
    'Sarah from work',
    'she was tall',
    'tall man red hat beard',
    'a'.repeat(101),
  ];
  expect([...offered, ...not].filter(couldBeName)).toEqual(offered);
});
