import * as fc from 'fast-check';
import { lastReset } from '@/domain/circle';
import { fold } from '@/domain/text';
import { exportNotebook, restoreNotebook } from '@/features/settings/transfer';
import { device } from '../support/memoryFiles';
import { memoryNotebook } from '../support/memoryNotebook';
import { actions, perform } from '../support/randomActions';

jest.mock('@/services/ids', () => jest.requireActual('../support/memoryFiles'));
jest.mock('@/services/photoFiles', () => jest.requireActual('../support/memoryFiles'));
jest.mock('@/services/zips', () => jest.requireActual('../support/memoryFiles'));
jest.mock('@/services/notifications', () => ({}));

async function expectInvariants({ notebook, rows, dump }) {
  const tables = dump();
  const linked = (table, column, id) => tables[table].filter((row) => row[column] === id);
  const wordsOf = (text) => fold(text).split(' ').sort();

  expect(rows('PRAGMA foreign_key_check')).toEqual([]);
  expect(linked('gathering', 'state', 'active').length).toBeLessThan(2);
  expect(tables.tag.filter(({ id }) => linked('personTag', 'tagId', id).length === 0)).toEqual([]);
  expect([...device.photos.keys()].sort()).toEqual((await notebook.listPhotoNames()).sort());
  for (const { id, peopleCount } of await notebook.listPlaces(99)) {
    expect(await notebook.listRegulars(id, 99)).toHaveLength(peopleCount);
  }
  for (const { id, peopleCount } of await notebook.listGatherings(99)) {
    expect(await notebook.listGuests(id, 99)).toHaveLength(peopleCount);
  }

  expect(tables.noteSearch).toEqual(tables.note.map(({ seq, body }) => ({ seq, folded: fold(body) })));
  for (const { name, folded } of [...tables.place, ...tables.gathering]) expect(folded).toBe(fold(name));
  expect(tables.personSearch).toHaveLength(tables.person.length);
  for (const { id, seq, name } of tables.person) {
    const { details, gifts, tags, connects, lastConnectAt } = await notebook.getProfile(id);
    const texts = [
      name,
      ...tags,
      ...[...details, ...gifts, ...connects].map((entry) => entry.text ?? entry.stuck),
    ];
    expect(wordsOf(linked('personSearch', 'seq', seq)[0].folded)).toEqual(wordsOf(texts.join(' ')));
    expect(lastConnectAt).toBe(lastReset(connects));
  }
}

test('random actions keep every invariant, and export then restore gives back the same notebook', async () => {
  await fc.assert(
    fc.asyncProperty(actions, async (steps) => {
      device.photos = new Map();
      const old = await memoryNotebook();
      for (const step of steps) {
        await perform(old, step);
        await expectInvariants(old);
      }

      await exportNotebook(old.notebook, () => undefined);
      const oldPhotos = device.photos;
      device.photos = new Map();
      const fresh = await memoryNotebook();
      await restoreNotebook(fresh.notebook, () => undefined);

      await expectInvariants(fresh);
      expect(device.photos).toEqual(oldPhotos);
      expect({ ...(await fresh.notebook.exportAll()), exportedAt: 0 }).toEqual({
        ...(await old.notebook.exportAll()),
        exportedAt: 0,
      });
      expect(await fresh.notebook.listPeople(99)).toEqual(await old.notebook.listPeople(99));
    }),
    { seed: 1, numRuns: 25, endOnFailure: true },
  );
});

test('an export names no photo whose file is gone, and restoring drops contact ids', async () => {
  device.photos = new Map();
  const old = await memoryNotebook();
  const { id } = (await old.capture('Ravi')).person;
  await old.notebook.setPhoto(id, 'gone.jpg');
  await old.notebook.setContactId(id, '42');
  await exportNotebook(old.notebook, () => undefined);
  const { notebook } = await memoryNotebook();
  await restoreNotebook(notebook, () => undefined);
  expect(await notebook.getProfile(id)).toMatchObject({ name: 'Ravi', photoUri: null, contactId: null });
});
