import { isLittle } from '@/domain/query';
import { fold } from '@/domain/text';
import { generateNotebook, seededRandom } from '../support/generated';
import { memoryNotebook } from '../support/memoryNotebook';

const exported = generateNotebook(1_000, 12);
const random = seededRandom(3);
const pick = (items) => items[Math.floor(random() * items.length)];

/** Everything that is true of each person, worked out from the export alone. */
const people = exported.persons.map(({ id, name }) => {
  const own = (list) => exported[list].filter(({ personId }) => personId === id);
  const named = (list, key) =>
    own('meetings').flatMap((meeting) => exported[list].find((row) => row.id === meeting[key])?.name ?? []);
  const sources = [
    [name],
    own('details').map(({ text }) => text),
    own('notes').map(({ body }) => body),
    named('gatherings', 'gatheringId'),
    named('places', 'placeId'),
  ].map((texts) => texts.join(' ').split(' '));
  const text = fold(sources.flat().join(' '));
  return { id, sources, text, words: new Set(text.split(' ')) };
});

let notebook;
const find = async (typed, limit) =>
  (await notebook.search(typed, { people: limit, notes: 3, gatherings: 1, places: 1 })).people;

beforeAll(async () => {
  ({ notebook } = await memoryNotebook());
  await notebook.restoreAll(exported);
});

test('two true clues that fit at most three of 1,000 people put the person in the first three', async () => {
  const outcomes = [];
  while (outcomes.length < 400) {
    const { id, sources } = pick(people);
    const clues = [pick(pick(sources)), pick(pick(sources))];
    const fitting = people.filter(({ words }) => clues.every((clue) => words.has(fold(clue))));
    if (clues[0] === clues[1] || fitting.length > 3) continue;
    outcomes.push((await find(clues.join(' '), 3)).some((person) => person.id === id));
  }
  expect(outcomes.filter(Boolean).length / outcomes.length).toBeGreaterThanOrEqual(0.95);
});

test('the exact matches are just those that a plain scan finds, and a shorter list is the start of a longer one', async () => {
  for (let run = 0; run < 40; run++) {
    const { words } = pick(people);
    const parts = [0, 1].map(() => {
      const word = pick([...words]);
      const start = pick([0, Math.floor(random() * word.length)]);
      return word.slice(start, start + pick([1, 2, 4, 9]));
    });
    if (parts.some(isLittle)) continue;
    const found = await find(parts.join(' '), people.length);
    const exact = found.filter(({ nearWords }) => nearWords.length === 0);
    const scanned = people.filter(({ text }) => parts.every((part) => text.includes(part)));
    expect(exact.map(({ id }) => id).sort()).toEqual(scanned.map(({ id }) => id).sort());
    expect(found.slice(0, exact.length)).toEqual(exact);
    expect(await find(parts.join(' '), 3)).toEqual(found.slice(0, 3));
  }
});
