import { readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { readExport } from '@/domain/readExport';
import { memoryNotebook, names } from '../support/memoryNotebook';

// Each pair of files holds one notebook, as the release with that format wrote it. They are never regenerated.
function fixtures(version) {
  const files = unzipSync(readFileSync(`tests/fixtures/export-v${version}.zip`));
  const { schemaVersion, exportedAt, ...content } = JSON.parse(strFromU8(files['notebook.json']));
  expect([schemaVersion, exportedAt.slice(0, 4)]).toEqual([version, '2027']);
  return { database: readFileSync(`tests/fixtures/notebook-v${version}.db`), files, content };
}

async function expectWhole(notebook, { files, content }) {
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

describe.each([1, 2])('version %i', (version) => {
  test('of the database opens whole, with its draft, and takes new writes', async () => {
    const released = fixtures(version);
    const { notebook, rows } = await memoryNotebook(undefined, released.database);
    await expectWhole(notebook, released);
    const drafts = await notebook.listDrafts();
    expect(drafts).toMatchObject([{ name: 'Half a na', preset: [{ kind: 'gathering', name: 'Choir' }] }]);
    await notebook.saveCapture(drafts[0]);
    expect((await notebook.getActiveGathering()).peopleCount).toBe(2);
    expect(rows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  });

  test('of the export restores whole', async () => {
    const released = fixtures(version);
    const { notebook } = await memoryNotebook();
    await notebook.restoreAll(readExport(released.files['notebook.json']));
    await expectWhole(notebook, released);
  });
});

test('a form’s draft in a version 2 database comes back', async () => {
  const { database, content } = fixtures(2);
  const { notebook } = await memoryNotebook(undefined, database);
  expect(await notebook.getDraft(`detail ${content.persons[0].id}`)).toEqual({ text: 'Half a tho' });
});
