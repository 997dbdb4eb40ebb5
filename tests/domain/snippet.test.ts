import { locate, snippet } from '@/domain/snippet';

test.each([
  ['Bakes Sourdough daily', 'dough', 'dough', 10],
  ['Straße\n\n  😀 Café, later', 'CAFE', 'Café', 13],
  ['Cafe\u0301 Nero', 'café', 'Cafe\u0301', 0],
  ['A party, then art.', 'art', 'art', 14],
  ['Send an e-mail', 'email', 'e-mail', 8],
  ['Met O’Brien', "o'brien", 'O’Brien', 4],
  ['我认识王小明很久了', '小明', '小明', 4],
  ['Mei plays the harpsichord', 'mei harpsichord', 'harpsichord', 14],
])('in "%s", "%s" is located at "%s"', (text, query, match, start) => {
  expect(locate(text, query)).toEqual({ start, end: start + match.length });
});

test('nothing is located for a word that is absent, or for no word', () => {
  expect([locate('Keeps bees', 'wasps'), locate('Keeps bees', ' ')]).toEqual([null, null]);
});

test('a snippet never cuts an emoji in two', () => {
  for (const text of [`a${'😀'.repeat(99)}`, `${'😀'.repeat(99)}-bees${'😀'.repeat(99)}`]) {
    expect(snippet(text, ['bees'])).toMatch(/^[^\p{Cs}]+…$/u);
  }
});
