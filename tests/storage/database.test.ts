import { explain } from '@/domain/refusal';
import { openDatabase } from '@/storage/database';
import { MIGRATIONS } from '@/storage/migrations';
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
  await expect(openDatabase(connection, surroundings)).rejects.toThrow(/not a database/);
});

test('a later migration runs once, and one that fails leaves the old version whole', async () => {
  const { connection, capture, rows } = await memoryNotebook();
  await capture('Ravi');
  const broken = [...MIGRATIONS, 'DELETE FROM person; SELECT nonsense'];
  await expect(openDatabase(connection, surroundings, broken)).rejects.toThrow();
  expect(rows('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);

  const next = [...MIGRATIONS, 'ALTER TABLE person ADD nickname TEXT'];
  await openDatabase(connection, surroundings, next);
  await openDatabase(connection, surroundings, next);
  expect(rows('SELECT name, nickname FROM person')).toEqual([{ name: 'Ravi', nickname: null }]);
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
