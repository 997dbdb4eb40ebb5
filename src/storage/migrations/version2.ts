import { meetingsFromLinks } from '@/domain/version1Links';
import type { Sql } from '../database';
import { insertAll } from '../fragments';
import { toVersion2Search } from './version2Search';

const MEETINGS = `
  DROP TABLE personPlace;
  DROP TABLE gatheringPerson;

  -- A meeting at several places has a row for each. A number is never reused, so Undo can put a row back.
  CREATE TABLE meeting (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    personId TEXT NOT NULL REFERENCES person (id) ON DELETE CASCADE,
    day TEXT,
    metAt TEXT NOT NULL,
    isTimed INTEGER NOT NULL CHECK (isTimed IN (0, 1)),
    gatheringId TEXT REFERENCES gathering (id) ON DELETE SET NULL,
    placeId TEXT REFERENCES place (id) ON DELETE SET NULL,
    undatedDays INTEGER NOT NULL DEFAULT 0 CHECK (undatedDays >= 0),
    CHECK ((day IS NULL) = (undatedDays > 0))
  ) STRICT;
  CREATE INDEX meetingOfPerson ON meeting (personId, metAt);
  CREATE INDEX meetingInGathering ON meeting (gatheringId, personId) WHERE gatheringId IS NOT NULL;
  CREATE INDEX meetingAtPlace ON meeting (placeId, personId, day, metAt, undatedDays) WHERE placeId IS NOT NULL;
  CREATE INDEX latestAtPlace ON meeting (placeId, metAt) WHERE placeId IS NOT NULL;

  CREATE VIEW personPlace AS
    SELECT personId, placeId, min(metAt) AS firstMetAt, max(metAt) AS lastMetAt,
      count(DISTINCT day) + sum(undatedDays) AS metCount, min(seq) AS position
    FROM meeting WHERE placeId IS NOT NULL GROUP BY placeId, personId;
  CREATE VIEW gatheringPerson AS
    SELECT gatheringId, personId, min(metAt) AS linkedAt, min(day) AS day,
      min(metAt) FILTER (WHERE isTimed) AS timedAt, min(seq) AS position
    FROM meeting WHERE gatheringId IS NOT NULL GROUP BY gatheringId, personId`;

// Version 1 filed a draft under whichever gathering was active when it was opened again.
const DRAFTS = `
  ALTER TABLE draft RENAME TO wordsOnly;
  CREATE TABLE draft (
    id TEXT NOT NULL PRIMARY KEY,
    kind TEXT NOT NULL,
    content TEXT NOT NULL CHECK (json_valid(content))
  ) STRICT;
  CREATE TRIGGER formsGoWithPerson AFTER DELETE ON person BEGIN
    DELETE FROM draft WHERE kind = 'form' AND instr(id || ' ', ' ' || OLD.id || ' ');
  END`;
const COPY_DRAFTS = `
  INSERT INTO draft (id, kind, content)
  SELECT id, 'capture', json_object(
    'id', id, 'name', name, 'detail', detail, 'begunOn', ?, 'metAgain', NULL, 'heard', NULL,
    'isUndone', json('false'), 'said', json_array(), 'chosen', json_array(), 'leftOut', json_array(),
    'preset', json((SELECT json_group_array(json(fact)) FROM (
      SELECT json_object('kind', 'gathering', 'id', id) AS fact FROM gathering WHERE state = 'active'
      UNION ALL SELECT json_object('kind', 'place', 'id', id, 'name', name) FROM place WHERE id = wordsOnly.placeId))))
  FROM wordsOnly ORDER BY rowid`;

const COLUMNS = `
  ALTER TABLE settings ADD wantsDue INTEGER NOT NULL DEFAULT 1 CHECK (wantsDue IN (0, 1));
  ALTER TABLE settings ADD wantsBirthdays INTEGER NOT NULL DEFAULT 1 CHECK (wantsBirthdays IN (0, 1));
  ALTER TABLE settings ADD lastExportAt TEXT;
  ALTER TABLE settings ADD exportPutOffAt TEXT;
  -- What the app last wrote to the person's contact, as JSON.
  ALTER TABLE person ADD contactWritten TEXT`;

export async function toVersion2(sql: Sql): Promise<void> {
  // A wrong clock could end a gathering before it began.
  await sql.run('UPDATE gathering SET endedAt = startedAt WHERE endedAt < startedAt');
  const meetings = meetingsFromLinks({
    personPlaces: await sql.all('SELECT * FROM personPlace ORDER BY rowid'),
    gatheringPersons: await sql.all('SELECT * FROM gatheringPerson ORDER BY rowid'),
    gatherings: await sql.all('SELECT id, placeId, endedAt FROM gathering'),
  });
  await sql.exec(`${MEETINGS}; ${DRAFTS}; ${COLUMNS}`);
  await insertAll(sql, 'meeting', meetings);
  await sql.run(COPY_DRAFTS, sql.today);
  await sql.exec('DROP TABLE wordsOnly');
  await toVersion2Search(sql);
}
