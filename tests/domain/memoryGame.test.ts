import * as fc from 'fast-check';
import { dealRounds } from '@/domain/memoryGame';
import { fold } from '@/domain/text';
import { seededRandom } from '../support/generated';

const guest = (name, fields) => ({
  id: name,
  name,
  photoUri: null,
  detail: null,
  timedAt: '2027-01-06T18:05',
  ...fields,
});

test('everyone is asked once, with four distinct names or none', () => {
  const names = fc.array(fc.constantFrom('Sam', 'sam', 'Seán', 'Sean', 'Mei', 'Kai', 'Ana'), {
    minLength: 2,
  });
  fc.assert(
    fc.property(names, fc.nat(), (guests, seed) => {
      const rounds = dealRounds(
        guests.map((name) => guest(name)),
        seededRandom(seed),
      );
      expect(rounds.map(({ person }) => person.name).sort()).toEqual([...guests].sort());
      for (const { person, choices } of rounds) {
        if (new Set(guests.map(fold)).size < 4) expect(choices).toBeNull();
        else expect([new Set(choices.map(fold)).size, choices.includes(person.name)]).toEqual([4, true]);
      }
    }),
    { seed: 1 },
  );
});

test('the clue is the photo, else the detail, else the order and time', () => {
  const guests = [
    guest('A', { photoUri: 'a.jpg', detail: 'Tall' }),
    guest('B', { detail: 'Rows' }),
    guest('C'),
  ];
  expect(dealRounds(guests, () => 0).map(({ clue }) => clue)).toEqual([
    null,
    'Rows',
    'The 3rd person you met, at 18:05',
  ]);
});

test('a guest who was added later has no time in their clue', () => {
  expect(dealRounds([guest('A', { timedAt: null })], () => 0)[0].clue).toBe('The 1st person you added');
});

test('a name with no letters is neither asked nor offered', () => {
  const rounds = dealRounds(
    ['?', 'Ana', 'Kai', '王', 'Mei', '…2'].map((name) => guest(name)),
    seededRandom(1),
  );
  expect(rounds).toHaveLength(4);
  expect(new Set(rounds.flatMap(({ choices }) => choices))).toEqual(new Set(['Ana', 'Kai', '王', 'Mei']));
});
