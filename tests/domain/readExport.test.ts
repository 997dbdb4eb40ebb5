import { readExport } from '@/domain/readExport';
import { checkEnds, findLayout, TAIL_BYTES } from '@/domain/zipLayout';
import { generateNotebook, zipOf } from '../support/generated';

const notebook = generateNotebook(2, 1);
const [person] = notebook.persons;
const [place] = notebook.places;
const read = (change) => readExport(Buffer.from(JSON.stringify({ ...notebook, ...change })));

test('JSON saved again by Notepad reads the same', () => {
  const resaved = `\ufeff${JSON.stringify(notebook, null, '\t').replaceAll('\n', '\r\n')}\r\n`;
  expect(readExport(Buffer.from(resaved))).toEqual({ ...notebook, personPlaces: [], gatheringPersons: [] });
});

test.each(['2027-06-10 18:30:00Z', '2027-06-10T20:30:00+0200'])(
  'the time %s reads as it was meant',
  (exportedAt) => {
    expect(read({ exportedAt }).exportedAt).toBe('2027-06-10T18:30:00.000Z');
  },
);

test('the summaries of meetings may be missing or stale', () => {
  expect(read({ personPlaces: undefined, gatheringPersons: [{ personId: 'gone' }] })).toEqual(read({}));
});

test('a field that the format lacks is ignored', () => {
  expect(read({ persons: notebook.persons.map((each) => ({ ...each, colour: 'red' })) })).toEqual(read({}));
});

test.each([1, 2])('in version %i, a gathering never ends before it starts', (schemaVersion) => {
  const times = { startedAt: '2027-06-10T18:00:00.000Z', endedAt: '2026-06-10T22:00:00.000Z' };
  const { gatherings } = read({ schemaVersion, gatherings: [{ ...notebook.gatherings[0], ...times }] });
  expect(gatherings).toMatchObject([{ endedAt: '2027-06-10T18:00:00.000Z' }]);
});

test.each(['latin1', 'utf16le'])('JSON in %s is refused, not misread', (encoding) => {
  const text = JSON.stringify({ ...notebook, myCard: { name: 'Zoë', phone: '', email: '' } });
  expect(() => readExport(Buffer.from(text, encoding))).toThrow(/UTF-8/);
});

test.each([
  [{ app: 'other' }, /isn’t a Friendship Notebook export/],
  [{ notes: undefined }, /has no list of notes/],
  [{ myCard: undefined }, /myCard in notebook.json. It is missing/],
  [{ persons: [{ ...person, name: 7 }] }, /persons.0.name .* It should be text/],
  [{ persons: [{ ...person, createdAt: 'today' }] }, /It should be a time such as/],
  [{ places: [{ ...place, kind: 'pub' }] }, /It should be city or church/],
  [{ persons: [{ ...person, name: 'a'.repeat(101) }] }, /persons.0.name.*up to 100/],
  [{ persons: [{ ...person, photoUri: '../notebook.db' }] }, /persons.0.photoUri/],
  [{ persons: [{ ...person, birthdayMonth: 2, birthdayDay: 30 }] }, /no real date/],
  [{ persons: [{ ...person, phone: undefined, Phone: '555 0132' }] }, /persons.0.Phone .* spelt phone/],
  [{ meetings: [{ ...notebook.meetings[0], place_id: place.id }] }, /meetings.0.place_id .* spelt placeId/],
  [{ settings: { reminderHour: 9, wantsdue: false } }, /settings.wantsdue .* spelt wantsDue/],
  [{ persons: [null] }, /persons.0 .* a group of fields/],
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

test('a zip that lists hundreds of thousands of files is refused from its last bytes', () => {
  const zip = zipOf({ 'notebook.json': new Uint8Array(1) });
  expect(() => checkEnds(zip, zip)).not.toThrow();
  zip.writeUInt32LE(400_000 * 52, zip.length - 10);
  expect(() => checkEnds(zip, zip.subarray(-TAIL_BYTES))).toThrow(/100,000 files/);
});
