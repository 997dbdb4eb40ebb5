import * as fc from 'fast-check';
import { readCaptureLink } from '@/domain/captureLink';
import { splitSpoken } from '@/domain/spoken';
import { LEAD_IN } from '@/domain/spokenWords';

// Model-labelled: what was heard, then the name and the detail.
const SENTENCES = [
  ['Ravi', 'Ravi', ''],
  ['Ravi.', 'Ravi', ''],
  ['Ravi, keeps bees', 'Ravi', 'Keeps bees'],
  ['Ravi keeps bees', 'Ravi', 'Keeps bees'],
  ['Ravi. Keeps bees.', 'Ravi', 'Keeps bees'],
  ['Ravi who keeps bees', 'Ravi', 'Keeps bees'],
  ['ravi keeps bees', 'ravi', 'Keeps bees'],
  ['Add Mei Lin, plays the cello', 'Mei Lin', 'Plays the cello'],
  ['This is Tomás from Porto', 'Tomás', 'From Porto'],
  ['I just met Priya Nair she runs marathons', 'Priya Nair', 'She runs marathons'],
  ['Her name is Ingrid', 'Ingrid', ''],
  ['Met Omar at the climbing wall', 'Omar', 'At the climbing wall'],
  ["Jonas is the groom's cousin", 'Jonas', "Is the groom's cousin"],
  ['Mary Jane Okafor', 'Mary Jane Okafor', ''],
  ['Pieter van der Berg', 'Pieter van der Berg', ''],
  ['Pieter van der Berg builds boats', 'Pieter van der Berg', 'Builds boats'],
  ['Dr. Amara Obi, vet', 'Dr. Amara Obi', 'Vet'],
  ['J. P. Moreau teaches chemistry', 'J. P. Moreau', 'Teaches chemistry'],
  ['Carl Reyes, Jr., drummer', 'Carl Reyes, Jr.', 'Drummer'],
  ['Anne-Marie - two kids, lives in Leeds', 'Anne-Marie', 'Two kids, lives in Leeds'],
  ['Will Banks', 'Will Banks', ''],
  ['Addison', 'Addison', ''],
  ['Meet Patel', 'Meet Patel', ''],
  ['Tall guy in the red scarf', 'Tall guy in the red scarf', ''],
  ['Ольга, любит горы', 'Ольга', 'Любит горы'],
  ['王小明，喜欢爬山', '王小明', '喜欢爬山'],
  ['Lucía trabaja en Madrid', 'Lucía trabaja en Madrid', ''],
  ["Add Kofi Mensah he's a pilot", 'Kofi Mensah', "He's a pilot"],
  ['His name is Luca and he makes cheese', 'Luca', 'And he makes cheese'],
  ['maria de la cruz sings in a choir', 'maria de la cruz', 'Sings in a choir'],
  ['Ahmed bin Rashid restocks shelves', 'Ahmed bin Rashid', 'Restocks shelves'],
  ['Mark Brooks from accounting', 'Mark Brooks', 'From accounting'],
  ['Guy keeps bees', 'Guy', 'Keeps bees'],
  ['Ravi Keeps bees', 'Ravi', 'Keeps bees'],
  ['Nina, who paints', 'Nina', 'Paints'],
  ['Carl Reyes Jr. Drummer', 'Carl Reyes Jr.', 'Drummer'],
  ['Ravi, iPhone repairs', 'Ravi', 'iPhone repairs'],
  ['محمد، يحب القهوة', 'محمد', 'يحب القهوة'],
  ['Woman with the green hat', 'Woman with the green hat', ''],
  ["Sam's sister from Leeds", "Sam's sister from Leeds", ''],
  ['Met a tall guy', 'Met a tall guy', ''],
  ['Alexander the Great', 'Alexander the Great', ''],
  ['Marie a deux enfants', 'Marie a deux enfants', ''],
  ['Martin Luther King, Jr.', 'Martin Luther King, Jr.', ''],
];

test.each(SENTENCES)('splits "%s"', (heard, name, detail) => {
  expect(splitSpoken(heard)).toEqual({ name, detail });
});

test('splitting loses no word but a lead-in and one "who"', () => {
  const wordsOf = (text) => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
  const word = fc.constantFrom(
    ...SENTENCES.flatMap(([heard]) => heard.split(' ')),
    '-',
    '—',
    '?',
    '...',
    ',',
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 10 }), (words) => {
      const heard = words.join(' ');
      const { name, detail } = splitSpoken(heard);
      const allowed = [heard, heard.replace(LEAD_IN, '')].map((text) => wordsOf(text).join(' '));
      const kept = [' ', ' who '].map((gap) => wordsOf(name + gap + detail).join(' '));
      expect(kept.some((text) => allowed.includes(text))).toBe(true);
    }),
    { seed: 1, numRuns: 5000 },
  );
});

describe('a capture link', () => {
  test.each([
    [{ name: 'Ravi keeps bees' }, { name: 'Ravi keeps bees', detail: '' }],
    [{ text: 'Ravi keeps bees' }, { name: 'Ravi', detail: 'Keeps bees' }],
    [
      { name: ['Mei', 'Lin'], text: 'cellist', detail: 'tall' },
      { name: 'Mei Lin', detail: 'cellist tall' },
    ],
  ])('%j fills %j', (link, words) => {
    expect(readCaptureLink(link)).toEqual({ kind: 'words', words });
  });

  test('may have 10,000 characters and no more', () => {
    expect(readCaptureLink({ text: '🐝'.repeat(10_000) }).kind).toBe('words');
    expect(readCaptureLink({ name: 'a', detail: 'a'.repeat(10_000) }).kind).toBe('tooLong');
  });
});
