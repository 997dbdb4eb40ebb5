import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { splitAt, understand } from '@/domain/sentence/understand';

const NOTHING_KNOWN = { today: '2027-06-10', region: 'GB', places: [], gatherings: [] };
const CASES = ['names', 'unpunctuated', 'unnamed', 'breaths']
  .flatMap((file) => readFileSync(`${__dirname}/sentence-${file}.txt`, 'utf8').split('\n'))
  .filter((line) => line !== '' && !line.startsWith('#'))
  .map((line) => line.split('|').map((field) => field.trim()))
  .map(([heard, name = heard, detail = '']) => [heard, name, detail]);

test.each(CASES)('understands "%s"', (heard, name, detail) => {
  expect(understand(heard, NOTHING_KNOWN)).toMatchObject({ name, detail });
});

test('says which words are the name', () => {
  expect(understand("Um, Mia's mum Helen works nights.", NOTHING_KNOWN)).toMatchObject({
    words: ['Um,', "Mia's", 'mum', 'Helen', 'works', 'nights.'],
    nameAt: [3],
  });
  expect(understand('Tall guy in the red scarf', NOTHING_KNOWN).nameAt).toEqual([]);
  expect(understand('Missed his name, rows', NOTHING_KNOWN)).toEqual({
    name: '?',
    detail: 'Rows',
    words: ['Missed', 'his', 'name,', 'rows'],
    nameAt: [],
  });
  expect(understand(' ', NOTHING_KNOWN)).toEqual({ name: '', detail: '', words: [], nameAt: [] });
});

describe('a known place or gathering', () => {
  const known = {
    ...NOTHING_KNOWN,
    places: ['Corner Cafe', 'Luigi’s', 'London'].map((name) => ({ id: name, name })),
    gatherings: [{ id: 'wedding', name: 'Ana and Raj wedding' }],
  };

  test.each([
    ['Corner Cafe, Luis, does the crossword', 'Luis'],
    ['Corner Cafe Luis does the crossword', 'Luis'],
    ['Luis Corner Cafe', 'Luis'],
    ["Luigi's, Carla, makes the pasta", 'Carla'],
    ['Ana and Raj wedding, Meera, plays sitar', 'Meera'],
    ['Jack London writes novels', 'Jack London'],
    ['London Okafor writes novels', 'London Okafor'],
  ])('is not the person in "%s"', (heard, name) => {
    expect(understand(heard, known).name).toBe(name);
  });
});

test.each([
  ['Um, I just met Red Scarf today, she knits', [4, 5], 'Red Scarf', 'She knits'],
  ['Oliver’s dad is called Mark', [0], 'Oliver', 'Dad is called Mark'],
  ['Ravi, the beekeeper, Patel', [3, 0, 3], 'Ravi Patel', 'The beekeeper'],
  ['So Ra keeps bees', [0, 1], 'So Ra', 'Keeps bees'],
  ['Well keeps bees', [0], 'Well', 'Keeps bees'],
  ['Missed his name, Gus maybe', [3], 'Gus', 'Maybe'],
  ['Ravi keeps bees.', [], 'Ravi keeps bees', ''],
  ['Ravi keeps bees', [-1, 0, 0.5, 9], 'Ravi', 'Keeps bees'],
])('tapping in "%s" the words %j', (heard, nameAt, name, detail) => {
  expect(splitAt(heard, nameAt)).toMatchObject({ name, detail });
});

test('keeps every word of a very long sentence', () => {
  const rest = 'keeps bees '.repeat(900).trim();
  expect(understand(`Ravi ${rest}`, NOTHING_KNOWN)).toMatchObject({
    name: 'Ravi',
    detail: `K${rest.slice(1)}`,
  });
});

describe('in any jumble of words', () => {
  const wordsOf = (text) =>
    text
      .toLowerCase()
      .replace(/['’](?:s|ll)\b/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  const vocabulary = [...new Set(CASES.flatMap(([heard]) => heard.split(' ')))];
  const jumbleOf = (words) =>
    fc
      .array(fc.constantFrom(...words, '-', '—', '?', '...', ','), { maxLength: 12 })
      .map((list) => list.join(' '));
  // Every word of the vocabulary that a filler or lead-in can be made of.
  const MAY_GO = new Set(
    wordsOf(`um uh er oh so okay yeah right hey like let me think today i we just also got was is has have had and
      met meet ran into saw spoke talking chatting introduced to with lovely nice a an the this that there here
      it he she they his her their name called named goes by who guy woman girl man lady bloke someone add
      remember note self new friend no sorry wait mean das ist turns out can you himself as of one nice
      alrighty well hold on make adding`),
  );

  test('no word is lost or made up, and the detail keeps their order', () => {
    // A correction or a repeat drops the name that was taken back.
    const words = vocabulary.filter((word) => !/^(?:no|sorry|wait|mean)\b/i.test(word));
    const check = (heard) => {
      const { detail, name, nameAt, words: shown } = understand(heard, NOTHING_KNOWN);
      fc.pre(name !== '?');
      fc.pre(wordsOf(heard).filter((word) => word === wordsOf(name)[0]).length <= 1);
      const isName = (index) => nameAt.length === 0 || nameAt.includes(index);
      expect(wordsOf(shown.join(' '))).toEqual(wordsOf(heard));
      expect(wordsOf(name)).toEqual(wordsOf(shown.filter((_, index) => isName(index)).join(' ')));
      const left = wordsOf(detail);
      const others = wordsOf(shown.filter((_, index) => !isName(index)).join(' '));
      const dropped = others.filter((word) => word !== left[0] || left.shift() === undefined);
      expect(left).toEqual([]);
      expect(dropped.filter((word) => !MAY_GO.has(word))).toEqual([]);
    };
    fc.assert(fc.property(jumbleOf(words), check), { seed: 1, numRuns: 3000 });
  });

  test('tapping the words that were found changes nothing', () => {
    const check = (heard) => {
      const found = understand(heard, NOTHING_KNOWN);
      fc.pre(found.name !== '?');
      expect(splitAt(heard, found.nameAt)).toEqual(found);
    };
    fc.assert(fc.property(jumbleOf(vocabulary), check), { seed: 2, numRuns: 1000 });
  });
});
