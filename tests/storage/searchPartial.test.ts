import { searchWords } from '@/domain/text';
import { memoryNotebook, names } from '../support/memoryNotebook';

const LIMITS = { people: 9, notes: 9, gatherings: 9, places: 9 };

// The people and the searches are model-labelled.
const PEOPLE = {
  Tom: 'Designer at Monzo',
  Ines: 'Plays cello',
  Ravi: 'Pilot',
  Grace: 'Gave the keynote',
  Olu: 'Just moved here from Bristol',
  Kit: 'Blue hair',
  Niamh: 'A vet from Galway',
  Dan: 'Works nights and lives with his mum',
  Bea: 'Plays chess in a velvet chair',
  Iris: 'She was the woman that had a blue van',
  'Sam Adler': 'Runs',
  'Sam Wu': 'Runs',
};

let notebook;
const find = (typed, limits = LIMITS) => notebook.search(typed, limits);

beforeAll(async () => {
  const kit = await memoryNotebook();
  ({ notebook } = kit);
  for (const [name, detail] of Object.entries(PEOPLE)) await kit.capture(name, detail);
  await notebook.saveNote((await kit.capture('Mei')).person.id, 'mei', 'Tunes her own harpsichord.');
  await notebook.addPlace('Blue Lagoon', 'other');
});

test.each([
  ['works at monzo', ['Tom'], ['Monzo']],
  ['woman who plays cello', ['Ines'], ['Plays', 'cello']],
  ['cello lady', ['Ines'], ['cello']],
  ['keynote speaker', ['Grace'], ['keynote']],
  ['lives in Bristol', ['Olu'], ['Bristol']],
  ['the girl with blue hair', ['Kit', 'Iris'], ['Blue', 'hair']],
  ['irish vet', ['Niamh', 'Iris'], ['vet']],
  ['runs galway', ['Niamh', 'Sam Wu', 'Sam Adler'], ['Galway']],
  ['wu dentist', ['Sam Wu'], ['Wu']],
])('"%s" finds nothing, and lists who matches the most and rarest words', async (typed, listed, words) => {
  const { people, partial } = await find(typed);
  expect([people, names(partial), partial[0].matchedWords]).toEqual([[], listed, words]);
  expect((await find(typed, { ...LIMITS, people: 1 })).partial).toEqual(partial.slice(0, 1));
});

test('a partial match quotes its note and marks a near word', async () => {
  expect((await find('harpsicord teacher')).partial).toMatchObject([
    { name: 'Mei', nearWords: ['harpsichord'], clues: ['Note: Tunes her own harpsichord.'] },
  ]);
});

test.each([
  'she was the astronaut',
  'is that about them',
  'woman who works on submarines',
  'astronaut b',
  'zebra',
])('little and vague words list no one for "%s"', async (typed) =>
  expect(Object.values(await find(typed)).flat()).toEqual([]),
);

test.each(['blue hair', 'blue lagoon'])(
  '"%s" finds something, so nothing partial is listed',
  async (typed) => {
    expect((await find(typed)).partial).toEqual([]);
  },
);

test.each([
  ['who was the pilot', ['Ravi']],
  ['she is a vet from galway', ['Niamh']],
  ['that designer he met', ['Tom']],
  ['sam a', ['Sam Adler', 'Sam Wu']],
])('the little words of "%s" need not match', async (typed, found) => {
  expect(names((await find(typed)).people)).toEqual(found);
});

test('a picker needs every word but the linking ones', async () => {
  const pick = async (typed) => names(await notebook.findPeople(9, searchWords(typed)));
  expect([await pick('cello lady'), await pick('was pilot'), await pick('the pilot')]).toEqual([
    [],
    [],
    ['Ravi'],
  ]);
});
