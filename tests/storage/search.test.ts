import { memoryNotebook, names, personForm } from '../support/memoryNotebook';

const LIMITS = { people: 9, notes: 9, gatherings: 9, places: 9 };

// Model-labelled: what is stored, what is typed, and whether it is found.
const CASES = [
  ['Seán', 'sean', true],
  ['Sean', 'SEÁN', true],
  ['Sæther', 'saether', true],
  ['Strauß', 'strauss', true],
  ['Łukasz', 'lukasz', true],
  ['Søren', 'soren', true],
  ['Ольга', 'ольга', true],
  ['王小明', '小明', true],
  ['Işık', 'isik', true],
  ['O’Brien', "o'brien", true],
  ['Anne-Marie', 'anne marie', true],
  ['Bakes sourdough', 'Sourdough', true],
  ['Bakes sourdough', 'dough', true],
  ['Keeps bees in Leeds', 'leeds bees', true],
  ['Gives 100% always', '100%', true],
  ['Keeps bees', '%', false],
  ['Keeps bees', 'k_eps', false],
  ['Keeps bees', 'bees wasps', false],
  ['Keeps bees', '" OR 1=1 --', false],
  ['Nguyễn Đức', 'nguyen duc', true],
  ['İpek', 'ipek', true],
  ['Οδυσσέας', 'ΟΔΥΣΣΕΑΣ', true],
  ['Алёна', 'алена', true],
  ['مُحَمَّد', 'محمد', true],
  ['أحمد', 'احمد', true],
  ['שָׁלוֹם', 'שלום', true],
  ['サトウ', 'ｻﾄｳ', true],
  ['さとう', 'サトウ', true],
  ['김민준', '민준', true],
  ['Þóra', 'thora', true],
  ['O’Brien', 'obrien', true],
  ['Anne Marie', 'anne–marie', true],
  ['Keeps bees', 'bees, keeps.', true],
  ['कोमल', 'कमल', false],
  ['Keeps bees', '*', false],
  ['Keeps bees', '[a-z]', false],
  ['Likes [a-z]* and ?', '[a *  ?', true],
];

test.each(CASES)('"%s" searched as "%s": found %s, in every group', async (stored, typed, isFound) => {
  const { notebook, capture, startGathering } = await memoryNotebook();
  await notebook.saveNote((await capture(stored)).person.id, 'note', stored);
  await startGathering(stored, await notebook.addPlace(stored, 'other'));
  const { people, notes, gatherings, places } = await notebook.search(typed, LIMITS);
  const counts = [people, notes, gatherings, places].map((group) => group.length);
  expect(counts).toEqual(Array(4).fill(Number(isFound)));
});

test('a person is found by every field, with the text that matched', async () => {
  const { notebook, capture } = await memoryNotebook();
  const { id } = (await capture('Ravi', 'Keeps bees')).person;
  await notebook.addJotting('giftIdea', id, 'A smoker');
  await notebook.editPerson(id, personForm({ tags: ['Chess'] }), null);
  await notebook.logConnect(id, { type: 'call', occurredOn: '2027-01-01', stuck: 'Moving to Leeds' });
  const matches = { ravi: 'Keeps bees', smoker: 'A smoker', 'ravi chess': 'Chess', leeds: 'Moving to Leeds' };
  for (const [typed, detail] of Object.entries(matches)) {
    expect((await notebook.search(typed, LIMITS)).people).toMatchObject([{ name: 'Ravi', detail }]);
  }
});

test('a whole name comes first, and the inside of one last', async () => {
  const { notebook, capture } = await memoryNotebook();
  await capture('Ann');
  await capture('Hannah');
  await capture('Kai', 'Plans weddings annually');
  expect(names((await notebook.search('ann', LIMITS)).people)).toEqual(['Ann', 'Kai', 'Hannah']);
});

test('a long note shows the stretch that matched', async () => {
  const { notebook, capture } = await memoryNotebook();
  const body = `${'Straße '.repeat(900)}bakes Sourdough daily ${'and more '.repeat(900)}`;
  await notebook.saveNote((await capture('Ana')).person.id, 'note', body);
  const [note] = (await notebook.search('sourdough', LIMITS)).notes;
  expect(note.body).toMatch(/^…Straße .{0,20}bakes Sourdough daily.{0,90}…$/);
});

test('a search past the limit is refused', async () => {
  const { notebook } = await memoryNotebook();
  await expect(notebook.search('a'.repeat(201), LIMITS)).rejects.toThrow(/up to 200 characters/);
});
