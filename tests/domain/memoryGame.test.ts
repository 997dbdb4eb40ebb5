import * as fc from 'fast-check';
import { dealRounds } from '@/domain/memoryGame';
import { fold } from '@/domain/text';
import { seededRandom } from '../support/generated';

const guest = (name, fields) => ({
  id: name,
  name,
  photoUri: null,
  detail: null,
  linkedAt: '2027-01-06T18:05',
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
