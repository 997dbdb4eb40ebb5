import * as fc from 'fast-check';
import { advance, dealRounds, isRightAnswer, showProgress, startGame, whyNoGame } from '@/domain/memoryGame';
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

test('the words of a clue are the detail, else the order and time', () => {
  const guests = [
    guest('A', { photoUri: 'a.jpg', detail: 'Tall' }),
    guest('B', { detail: 'Rows' }),
    guest('C'),
  ];
  expect(dealRounds(guests, () => 0).map(({ clue }) => clue)).toEqual([
    'Tall',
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

test.each([
  ['Dr Amara Obi', 'Dr. Amara Obi', true],
  ['amara', 'Dr. Amara Obi', true],
  ['Dr Obi', 'Dr. Amara Obi', true],
  ['José', 'José García', true],
  ['jose garcia', 'José García', true],
  ['Maryjane', 'Mary-Jane', true],
  ['JJ', 'J. J.', true],
  ['red scarf', 'Red scarf?', true],
  ['王小明', '王 小明', true],
  ['Doctor', 'Doctor', true],
  ['Dr', 'Dr. Amara Obi', false],
  ['Jo', 'José García', false],
  ['José Pérez', 'José García', false],
  ['de', 'Ana de Souza', false],
  ['K', 'Josef K.', false],
  ['', 'Ana', false],
])('typing %j for %j is right: %j', (typed, name, isRight) => {
  expect(isRightAnswer({ person: guest(name), choices: null }, typed)).toBe(isRight);
});

test('choosing the other José is a miss', () => {
  const round = { person: guest('José García'), choices: ['José', 'José García', 'Ana', 'Kai'] };
  expect(round.choices.map((name) => isRightAnswer(round, name))).toEqual([false, true, false, false]);
});

describe('two people with the same detail', () => {
  const twins = [guest('Ana', { detail: 'Bride’s cousin' }), guest('Kai', { detail: "bride's cousin." })];

  test('are told apart by when they were met', () => {
    expect(dealRounds([...twins, guest('Mei', { detail: 'Rows' })], () => 0).map(({ hint }) => hint)).toEqual(
      ['The 1st person you met, at 18:05', 'The 2nd person you met, at 18:05', null],
    );
  });

  test('are not offered for each other when there are enough other names', () => {
    fc.assert(
      fc.property(fc.nat(), (seed) => {
        const rounds = dealRounds([...twins, guest('Mei'), guest('Noor'), guest('Ravi')], seededRandom(seed));
        for (const { person, choices } of rounds.filter(({ hint }) => hint))
          expect([...choices].sort()).toEqual([person.name, 'Mei', 'Noor', 'Ravi']);
      }),
      { seed: 1 },
    );
  });
});

test('a missed name is asked once more, and only once', () => {
  const asked = [];
  let game = startGame([guest('Ana'), guest('Kai'), guest('Mei')], () => 0);
  while (game.rounds[game.position]) {
    const { name } = game.rounds[game.position].person;
    asked.push(`${showProgress(game)}: ${name}`);
    game = advance(game, name === 'Kai', () => 0);
  }
  expect(asked).toEqual([
    '1 of 3: Ana',
    '2 of 3: Kai',
    '3 of 3: Mei',
    'Once more · 2 to go: Ana',
    'Once more · 1 to go: Mei',
  ]);
});

test.each([
  [[], 'Meet two people to practise.'],
  [['Ana'], 'Meet one more person to practise.'],
  [['Ana', '?'], 'Meet one more person to practise.'],
  [['Ana', 'Kai'], undefined],
])('with %j, what stands in the way is %j', (names, obstacle) => {
  expect(whyNoGame(names.map((name) => guest(name)))).toBe(obstacle);
});

test('a clue never holds the name', () => {
  const guests = [
    guest('Dr Chris Patel', { detail: 'From Leeds, chris Patel I think' }),
    guest('Zoë', { detail: 'Zoe!' }),
  ];
  expect(dealRounds(guests, () => 0).map(({ clue }) => clue)).toEqual([
    'From Leeds, … I think',
    expect.stringMatching(/^The 2nd person/),
  ]);
});
