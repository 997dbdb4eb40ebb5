/** @jest-environment ./tests/support/ZoneEnvironment.js */
import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { dayOf } from '@/domain/calendar';
import { openDatabase } from '@/storage/database';
import { connectInMemory, memoryNotebook, names } from '../support/memoryNotebook';

const version1 = readFileSync('tests/fixtures/notebook-v1.db');

test('a failure at any statement of the upgrade leaves version 1 as it was', async () => {
  const dump = ({ rows }) => [
    rows('PRAGMA user_version'),
    rows('SELECT * FROM sqlite_schema').map((entry) => [
      entry,
      entry.type === 'table' && rows(`SELECT * FROM ${entry.name}`),
    ]),
  ];
  const connection = await connectInMemory(version1);
  const before = dump(connection);
  let failures = 0;
  for (let isCommitted = false; ; failures++) {
    let seen = 0;
    connection.before = (sql) => {
      if (!isCommitted && seen++ === failures) throw new Error('disk I/O error');
      isCommitted ||= sql === 'COMMIT';
    };
    if (await openDatabase(connection, { now: () => new Date(), newId: () => 'id' }).catch(() => null)) break;
    expect(dump(connection)).toEqual(before);
  }
  expect(failures).toBeGreaterThan(12);
  expect(connection.rows('PRAGMA user_version')).toEqual([{ user_version: 2 }]);
});

const visit = fc.record({
  hoursLater: fc.integer({ min: 1, max: 60 }),
  person: fc.nat(3),
  place: fc.option(fc.nat(1), { freq: 3 }),
  gathering: fc.option(fc.nat(3), { freq: 2 }),
});

/** Files the visits as release 1.0.0 did. Gatherings 0 to 2 have a place, and 0 ended long before. */
async function writeVersion1(visits) {
  const { rows, sqlite } = await connectInMemory(version1);
  let time = Date.parse('2027-02-01T00:00Z');
  const start = new Date(time).toISOString();
  for (const n of [0, 1]) rows('INSERT INTO place VALUES (?1, ?1, ?2, ?3, ?1, ?1)', [`p${n}`, 'gym', start]);
  for (const n of [0, 1, 2, 3]) {
    rows('INSERT INTO person (id, name, createdAt, updatedAt) VALUES (?1, ?1, ?2, ?2)', [`n${n}`, start]);
    const endedAt = n === 0 ? start : '2028-01-01T00:00:00.000Z';
    rows("INSERT INTO gathering VALUES (?1, ?1, ?2, ?3, ?4, 'ended', ?1)", [
      `g${n}`,
      n < 3 ? `p${n % 2}` : null,
      start,
      endedAt,
    ]);
  }
  for (const { hoursLater, person, place, gathering } of visits) {
    const now = new Date((time += hoursLater * 3_600_000)).toISOString();
    if (gathering !== null)
      rows('INSERT OR IGNORE INTO gatheringPerson VALUES (?, ?, ?)', [`g${gathering}`, `n${person}`, now]);
    if (place === null) continue;
    const key = [`n${person}`, `p${place}`];
    const [last] = rows('SELECT lastMetAt FROM personPlace WHERE personId = ? AND placeId = ?', key);
    rows(
      'INSERT INTO personPlace VALUES (?1, ?2, ?3, ?3, 1) ON CONFLICT DO UPDATE SET lastMetAt = ?3, metCount = metCount + ?4',
      [...key, now, Number(!!last && dayOf(last.lastMetAt) !== dayOf(now))],
    );
  }
  const regulars = (id) =>
    rows(
      'SELECT personId AS name, metCount FROM personPlace WHERE placeId = ? ORDER BY metCount DESC, lastMetAt DESC',
      [id],
    );
  const guests = (id) =>
    rows('SELECT personId AS name FROM gatheringPerson WHERE gatheringId = ? ORDER BY name', [id]);
  return {
    regulars: ['p0', 'p1'].map(regulars),
    guests: ['g0', 'g1', 'g2', 'g3'].map(guests).map(names),
    personPlaces: rows('SELECT * FROM personPlace ORDER BY rowid'),
    bytes: sqlite.export(),
  };
}

test('every place keeps its counts, dates and order, also when upgraded in another time zone', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(visit, { maxLength: 30, size: 'max' }),
      fc.constantFrom('UTC', 'Pacific/Auckland'),
      async (visits, zone) => {
        setTimeZone('UTC');
        const old = await writeVersion1(visits);
        setTimeZone(zone);
        const { notebook } = await memoryNotebook(undefined, old.bytes);
        for (const [n, regulars] of old.regulars.entries()) {
          expect(await notebook.listRegulars(`p${n}`, 99)).toMatchObject(regulars);
        }
        for (const [n, guests] of old.guests.entries()) {
          expect(names(await notebook.listGuests(`g${n}`, 99)).sort()).toEqual(guests);
        }
        expect((await notebook.exportAll()).personPlaces).toEqual(old.personPlaces);
      },
    ),
    { seed: 1, numRuns: 80 },
  );
});

test('a gathering that ended before it began ends as it began', async () => {
  const old = await connectInMemory(version1);
  old.rows(`UPDATE gathering SET endedAt = '2020-01-01T00:00:00.000Z' WHERE state = 'ended'`);
  const { rows } = await memoryNotebook(undefined, old.sqlite.export());
  expect(rows(`SELECT endedAt = startedAt AS isMended FROM gathering WHERE state = 'ended'`)).toEqual([
    { isMended: 1 },
  ]);
});
