import { memoryNotebook, names } from '../support/memoryNotebook';

async function notebookOf(...stored) {
  const { notebook, capture } = await memoryNotebook();
  for (const name of stored) await capture(name);
  return async (typed) =>
    (await notebook.findMetBefore(typed, null)).map(({ name, isNear }) => (isNear ? `~${name}` : name));
}

// Model-labelled.
test.each([
  ['Steven', 'Stephen'],
  ['Kathryn', 'Catherine'],
  ['Niamh', 'Neve'],
  ['Seán', 'Shaun'],
  ['Geoff', 'Jeff'],
  ['Muhammad', 'Mohamed'],
  ['Margaret', 'Peggy'],
  ['Robert Smyth', 'Bob Smith'],
])('%s and %s each offer the other as near', async (one, other) => {
  expect(await (await notebookOf(one))(other)).toEqual([`~${one}`]);
  expect(await (await notebookOf(other))(one)).toEqual([`~${other}`]);
});

test('names that only share their consonants are not offered', async () => {
  expect(await (await notebookOf('Owen', 'Ewan', 'Ольга'))('Ana')).toEqual([]);
});

test('near names follow the exact ones, however many there are of either', async () => {
  const offer = await notebookOf('Jon', ...Array(12).fill('John'), ...Array(9).fill('Jonas'));
  expect(await offer('Jon')).toEqual(['Jon', ...Array(6).fill('Jonas'), ...Array(8).fill('~John')]);
  expect((await offer('John')).slice(0, 13)).toEqual([...Array(12).fill('John'), '~Jon']);
});

test('a full name offers someone known by part of it, and no one with another surname', async () => {
  const offer = await notebookOf('Sam Okafor', 'Sam', 'Sam Jones', 'Olga');
  expect(await offer('Sam Okafor')).toEqual(['Sam Okafor', '~Sam']);
  expect(await offer('Sam O')).toEqual(['Sam Okafor', '~Sam']);
});

test('a particle or a later word offers no one by its sound alone', async () => {
  const offer = await notebookOf(
    'Chris',
    'Dee',
    'Lee',
    'Al',
    'Juan Lee',
    'Cruz',
    'Juan',
    'Steven',
    'Robert Smyth',
  );
  expect(await offer('Juan Carlos de la Cruz')).toEqual(['~Juan', '~Cruz']);
  expect(await offer('Maria Cruz')).toEqual(['~Cruz']);
  expect(await offer('Omar al Rashid')).toEqual([]);
  expect(await offer('Dr Stephen de Vries')).toEqual(['~Steven']);
  expect(await offer('Bob Smith Junior')).toEqual(['~Robert Smyth']);
});

test('someone just saved is offered, and someone just deleted is not', async () => {
  const { notebook, capture } = await memoryNotebook();
  const offered = async () => names(await notebook.findMetBefore('Stephen', null));
  expect(await offered()).toEqual([]);
  const { person } = await capture('Steven');
  expect(await offered()).toEqual(['Steven']);
  await notebook.deletePerson(person.id);
  expect(await offered()).toEqual([]);
});
