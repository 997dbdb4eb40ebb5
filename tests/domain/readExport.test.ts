import { readExport } from '@/domain/readExport';
import { findLayout } from '@/domain/zipLayout';
import { generateNotebook } from '../support/generated';

const notebook = generateNotebook(2, 1);
const [person] = notebook.persons;
const [place] = notebook.places;
const read = (change) => readExport(Buffer.from(JSON.stringify({ ...notebook, ...change })));

test('JSON saved again by Notepad reads the same', () => {
  const resaved = `\ufeff${JSON.stringify(notebook, null, '\t').replaceAll('\n', '\r\n')}\r\n`;
  expect(readExport(Buffer.from(resaved))).toEqual(notebook);
});

test.each(['latin1', 'utf16le'])('JSON in %s is refused, not misread', (encoding) => {
  const text = JSON.stringify({ ...notebook, myCard: { name: 'Zoë', phone: '', email: '' } });
  expect(() => readExport(Buffer.from(text, encoding))).toThrow(/UTF-8/);
});

test.each([
  [{ app: 'other' }, /isn’t a Friendship Notebook export/],
  [{ notes: undefined }, /damaged at notes /],
  [{ persons: [{ ...person, name: 'a'.repeat(101) }] }, /persons.0.name.*up to 100/],
  [{ persons: [{ ...person, photoUri: '../notebook.db' }] }, /persons.0.photoUri/],
  [{ persons: [{ ...person, birthdayMonth: 2, birthdayDay: 30 }] }, /no real date/],
  [{ persons: [person, person] }, /persons.1.*repeats/],
  [{ places: [place, { ...place, id: 'x', name: place.name.toUpperCase() }] }, /places.1.*repeats/],
])('bad content %# gets a message that says where', (change, message) => {
  expect(() => read(change)).toThrow(message);
});

const entry = (path, size = 1, isEncrypted = false) => ({ path, size, isEncrypted });

test.each([
  [[entry('/notebook.json')], /unsafe/],
  [[entry('C:\\notebook.json')], /unsafe/],
  [[entry('notebook.json'), entry('a\\..\\..\\b')], /unsafe/],
  [[entry('notebook.json', 1, true)], /password/],
  [[entry('a/notebook.json'), entry('b/notebook.json')], /more than one/],
  [[entry('notebook.json', 3e8)], /256 MB/],
  [[entry('notebook.json'), entry('other', 9e9)], /8 GB/],
])('the listing %j is refused', (entries, message) => {
  expect(() => findLayout(entries)).toThrow(message);
});
