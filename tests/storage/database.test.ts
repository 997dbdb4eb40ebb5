import { readdirSync, readFileSync } from 'node:fs';
import { explain } from '@/domain/refusal';
import { openDatabase } from '@/storage/database';
import { MIGRATIONS } from '@/storage/migrations';
import { rebuildDerivedText } from '@/storage/searchIndex';
import { connectInMemory, memoryNotebook, names } from '../support/memoryNotebook';

const surroundings = { now: () => new Date(), newId: () => 'id' };

test('a database from a newer version is refused and left as it was', async () => {
  const connection = await connectInMemory();
  connection.sqlite.exec(`CREATE TABLE future (x); PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const before = connection.sqlite.export();
  await expect(openDatabase(connection, surroundings)).rejects.toThrow(/newer version/);
  expect(connection.sqlite.export()).toEqual(before);
});

test('a file that is no database is refused', async () => {
  const connection = await connectInMemory(new Uint8Array(4096).fill(7));
  await expect(openDatabase(connection, surroundings)).rejects.toThrow(/damaged/);
});

const thenRun = (script) => [...MIGRATIONS, (sql) => sql.exec(script)];

test('a later migration runs once, and one that fails or breaks a link leaves the old version whole', async () => {
  const { connection, capture, rows, dump } = await memoryNotebook();
  await capture('Ravi', 'Keeps bees');
  const before = dump();
  await expect(
    openDatabase(connection, surroundings, thenRun('DELETE FROM detail; SELECT nonsense')),
  ).rejects.toThrow(/nonsense/);
  await expect(openDatabase(connection, surroundings, thenRun('DELETE FROM person'))).rejects.toThrow(
    /broken link/,
  );
  expect([rows('PRAGMA user_version'), dump()]).toEqual([[{ user_version: MIGRATIONS.length }], before]);

  const next = thenRun('ALTER TABLE person ADD nickname TEXT');
  await openDatabase(connection, surroundings, next);
  await openDatabase(connection, surroundings, next);
  expect(rows('SELECT name, nickname FROM person')).toEqual([{ name: 'Ravi', nickname: null }]);
});

test('a migration can rebuild a table without losing what points at it', async () => {
  const { connection, capture, startGathering, rows, dump } = await memoryNotebook();
  await startGathering('Wedding', { id: null, name: 'Barn' });
  await capture('Ravi');
  const before = dump();
  const [{ sql }] = rows("SELECT sql FROM sqlite_schema WHERE name = 'place'");
  const rebuild = `${sql.replace('place', 'newPlace')}; INSERT INTO newPlace SELECT * FROM place;
    DROP TABLE place; ALTER TABLE newPlace RENAME TO place`;
  await openDatabase(connection, surroundings, thenRun(rebuild));
  expect(dump()).toEqual(before);
  expect(rows('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});

test('a migration can rebuild the derived text', async () => {
  const { connection, notebook, capture, startGathering, dump } = await memoryNotebook();
  await startGathering('Wedding', { id: null, name: 'Barn' });
  await notebook.saveNote((await capture('Ravi')).person.id, 'note', 'Keeps bees');
  const before = dump();
  connection.sqlite.exec(`DELETE FROM personSearch; DELETE FROM noteSearch;
    UPDATE place SET folded = 'x', uniqueKey = 'x'; UPDATE gathering SET folded = 'x'`);
  await openDatabase(connection, surroundings, [...MIGRATIONS, rebuildDerivedText]);
  expect(dump()).toEqual(before);
});

test('a write that knows nothing of search still keeps it current', async () => {
  const { connection, notebook, capture } = await memoryNotebook();
  await capture('Ravi', 'Keeps bees');
  const database = await openDatabase(connection, surroundings);
  await database.write((sql) => sql.run("UPDATE detail SET text = 'Builds boats'"));
  expect([await notebook.findPeople(9, ['bees']), names(await notebook.findPeople(9, ['boats']))]).toEqual([
    [],
    ['Ravi'],
  ]);
});

test('every INSERT names its columns', () => {
  const sources = readdirSync('src/storage', { recursive: true }).filter((path) => path.endsWith('.ts'));
  const inserts = sources.flatMap(
    (path) => readFileSync(`src/storage/${path}`, 'utf8').match(/INTO \S+\s+\S+/g) ?? [],
  );
  expect(inserts.length).toBeGreaterThan(10);
  expect(inserts.filter((insert) => !/\s\(/.test(insert))).toEqual([]);
});

test('typing a note makes only the reads of notes stale', async () => {
  const { notebook, capture } = await memoryNotebook();
  const { id } = (await capture('Ravi')).person;
  const reads = {
    listPeople: [9],
    listCircle: [],
    listGatherings: [9],
    listPlaces: [9],
    openNote: ['note'],
    getProfile: [id],
  };
  for (const [name, args] of Object.entries(reads)) await notebook[name](...args);
  let stale;
  notebook.subscribe((mayHaveChanged) => (stale = Object.keys(reads).filter(mayHaveChanged)));
  await notebook.saveNote(id, 'note', 'Keeps bees');
  expect(stale).toEqual(['openNote', 'getProfile']);
});

test('overlapping writes take turns, and one that fails spoils no other', async () => {
  const { notebook, capture } = await memoryNotebook();
  const outcomes = await Promise.allSettled([capture('Ana'), capture(''), capture('Kai')]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(names(await notebook.listPeople(9))).toEqual(['Kai', 'Ana']);
});

test('a failing rollback does not hide a full disk', async () => {
  const { connection, capture } = await memoryNotebook();
  connection.before = (sql) => {
    if (sql === 'COMMIT') throw new Error('database or disk is full');
    if (sql === 'ROLLBACK') throw new Error('cannot rollback - no transaction is active');
  };
  expect(await capture('Ravi').catch(explain)).toMatch(/out of space/);
});

test('the database itself allows one active gathering and no dangling link', async () => {
  const { notebook, rows, startGathering } = await memoryNotebook();
  const first = await startGathering('Wedding');
  await expect(startGathering('Party')).rejects.toThrow('End Wedding first.');
  expect(() => rows("INSERT INTO gathering VALUES ('x', 'Party', NULL, '', NULL, 'active', '')")).toThrow(
    /UNIQUE/,
  );
  expect(() => rows("INSERT INTO detail VALUES ('x', 'nobody', 'text', '')")).toThrow(/FOREIGN KEY/);

  await startGathering('Party', null, first);
  expect((await notebook.getActiveGathering()).name).toBe('Party');
  expect((await notebook.getGathering(first)).endedAt).not.toBeNull();
});
