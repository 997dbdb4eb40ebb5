import { readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { readExport } from '@/domain/readExport';
import { memoryNotebook, names } from '../support/memoryNotebook';

// Both files hold one notebook, as release 1.0.0 wrote it. They are never regenerated.
const database = readFileSync('tests/fixtures/notebook-v1.db');
const files = unzipSync(readFileSync('tests/fixtures/export-v1.zip'));
const { schemaVersion, exportedAt, ...content } = JSON.parse(strFromU8(files['notebook.json']));

async function expectWhole(notebook) {
  expect(await notebook.exportAll()).toMatchObject(content);
  const found = await notebook.search('sean hive', { people: 9, notes: 9, gatherings: 9, places: 9 });
  expect(await notebook.getProfile(found.people[0].id)).toMatchObject({
    name: 'Seán O’Brien',
    birthdayDay: 29,
    birthdayYear: null,
    rhythmDays: 91,
    lastConnectAt: '2027-01-01',
    tags: ['Cycling'],
    gifts: [{ text: 'A smoker', done: true }],
    notes: [{ body: 'Bakes sourdough.\nSells honey.' }],
    places: [{ name: 'Café' }],
    gatherings: [{ name: 'Choir' }],
  });
  expect(names(await notebook.listPeople(9))).toEqual(['Seán O’Brien', '王小明']);
  expect(files).toHaveProperty([`photos/${(await notebook.listPhotoNames())[0]}`]);
}

test('a version 1 database opens whole, with its draft, and takes new writes', async () => {
  const { notebook, capture, rows } = await memoryNotebook(undefined, database);
  await expectWhole(notebook);
  expect(names(await notebook.listDrafts())).toEqual(['Half a na']);
  await capture('Ravi');
  expect(rows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
});

test('a version 1 export restores whole', async () => {
  expect([schemaVersion, exportedAt.slice(0, 4)]).toEqual([1, '2027']);
  const { notebook } = await memoryNotebook();
  await notebook.restoreAll(readExport(files['notebook.json']));
  await expectWhole(notebook);
});
