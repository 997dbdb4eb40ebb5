import type { Sql } from '../database';

const TABLES = `
  CREATE TABLE person (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 100),
    phone TEXT,
    birthdayMonth INTEGER CHECK (birthdayMonth BETWEEN 1 AND 12),
    birthdayDay INTEGER CHECK (birthdayDay BETWEEN 1 AND 31),
    birthdayYear INTEGER,
    photoUri TEXT,
    inCircle INTEGER NOT NULL DEFAULT 0 CHECK (inCircle IN (0, 1)),
    rhythmDays INTEGER CHECK (rhythmDays BETWEEN 3 AND 730),
    addedToCircleAt TEXT,
    lastConnectAt TEXT,
    contactId TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    CHECK ((birthdayMonth IS NULL) = (birthdayDay IS NULL)),
    CHECK (NOT inCircle OR (rhythmDays IS NOT NULL AND addedToCircleAt IS NOT NULL))
  ) STRICT;
  CREATE INDEX circleMembers ON person (inCircle) WHERE inCircle = 1;
  CREATE UNIQUE INDEX photoOwner ON person (photoUri) WHERE photoUri IS NOT NULL;

  CREATE TABLE detail (
    id TEXT NOT NULL PRIMARY KEY,
    personId TEXT NOT NULL REFERENCES person (id) ON DELETE CASCADE,
    text TEXT NOT NULL CHECK (length(text) BETWEEN 1 AND 500),
    createdAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX detailOfPerson ON detail (personId);

  CREATE TABLE note (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    personId TEXT NOT NULL REFERENCES person (id) ON DELETE CASCADE,
    body TEXT NOT NULL CHECK (length(body) <= 20000),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX noteOfPerson ON note (personId);

  CREATE TABLE tag (
    id TEXT NOT NULL PRIMARY KEY,
    label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 40),
    uniqueKey TEXT NOT NULL UNIQUE
  ) STRICT;

  CREATE TABLE personTag (
    personId TEXT NOT NULL REFERENCES person (id) ON DELETE CASCADE,
    tagId TEXT NOT NULL REFERENCES tag (id) ON DELETE CASCADE,
    PRIMARY KEY (personId, tagId)
  ) STRICT;
  CREATE INDEX holderOfTag ON personTag (tagId);
  CREATE TRIGGER dropUnusedTag AFTER DELETE ON personTag BEGIN
    DELETE FROM tag WHERE id = OLD.tagId AND NOT EXISTS (SELECT 1 FROM personTag WHERE tagId = OLD.tagId);
  END;

  CREATE TABLE giftIdea (
    id TEXT NOT NULL PRIMARY KEY,
    personId TEXT NOT NULL REFERENCES person (id) ON DELETE CASCADE,
    text TEXT NOT NULL CHECK (length(text) BETWEEN 1 AND 200),
    done INTEGER NOT NULL DEFAULT 0 CHECK (done IN (0, 1))
  ) STRICT;
  CREATE INDEX giftOfPerson ON giftIdea (personId);

  CREATE TABLE connect (
    id TEXT NOT NULL PRIMARY KEY,
    personId TEXT NOT NULL REFERENCES person (id) ON DELETE CASCADE,
    type TEXT NOT NULL CHECK (type IN ('visit', 'call', 'video', 'message', 'other')),
    occurredOn TEXT NOT NULL,
    stuck TEXT NOT NULL CHECK (length(stuck) <= 1000),
    weight REAL NOT NULL
  ) STRICT;
  CREATE INDEX connectOfPerson ON connect (personId, occurredOn);

  CREATE TABLE place (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
    kind TEXT NOT NULL CHECK (kind IN ('city', 'church', 'gym', 'cafe', 'other')),
    createdAt TEXT NOT NULL,
    uniqueKey TEXT NOT NULL UNIQUE,
    folded TEXT NOT NULL
  ) STRICT;

  CREATE TABLE personPlace (
    personId TEXT NOT NULL REFERENCES person (id) ON DELETE CASCADE,
    placeId TEXT NOT NULL REFERENCES place (id) ON DELETE CASCADE,
    firstMetAt TEXT NOT NULL,
    lastMetAt TEXT NOT NULL,
    metCount INTEGER NOT NULL CHECK (metCount >= 1),
    PRIMARY KEY (personId, placeId)
  ) STRICT;
  CREATE INDEX regularsOfPlace ON personPlace (placeId, metCount, lastMetAt);
  CREATE INDEX meetingsAtPlace ON personPlace (placeId, lastMetAt);

  CREATE TABLE gathering (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
    placeId TEXT REFERENCES place (id) ON DELETE SET NULL,
    startedAt TEXT NOT NULL,
    endedAt TEXT,
    state TEXT NOT NULL CHECK (state IN ('active', 'ended')),
    folded TEXT NOT NULL,
    CHECK ((state = 'active') = (endedAt IS NULL))
  ) STRICT;
  CREATE UNIQUE INDEX oneActiveGathering ON gathering (state) WHERE state = 'active';
  CREATE INDEX gatheringAtPlace ON gathering (placeId);

  CREATE TABLE gatheringPerson (
    gatheringId TEXT NOT NULL REFERENCES gathering (id) ON DELETE CASCADE,
    personId TEXT NOT NULL REFERENCES person (id) ON DELETE CASCADE,
    linkedAt TEXT NOT NULL,
    PRIMARY KEY (personId, gatheringId)
  ) STRICT;
  CREATE INDEX guestsOfGathering ON gatheringPerson (gatheringId);

  CREATE TABLE draft (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    detail TEXT NOT NULL,
    placeId TEXT REFERENCES place (id) ON DELETE SET NULL
  ) STRICT;

  CREATE TABLE myCard (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    name TEXT NOT NULL DEFAULT '',
    phone TEXT NOT NULL DEFAULT '',
    email TEXT NOT NULL DEFAULT ''
  ) STRICT;
  INSERT INTO myCard (id) VALUES (1);

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    reminderHour INTEGER NOT NULL DEFAULT 9 CHECK (reminderHour BETWEEN 0 AND 23),
    lastReminderRun TEXT,
    timetable TEXT NOT NULL DEFAULT '{}'
  ) STRICT;
  INSERT INTO settings (id) VALUES (1);

  -- Folded text, apart from the rows it comes from so that a scan reads nothing else.
  CREATE TABLE personSearch (
    seq INTEGER PRIMARY KEY REFERENCES person (seq) ON DELETE CASCADE,
    foldedName TEXT NOT NULL,
    folded TEXT NOT NULL
  ) STRICT;
  CREATE TABLE noteSearch (
    seq INTEGER PRIMARY KEY REFERENCES note (seq) ON DELETE CASCADE,
    folded TEXT NOT NULL
  ) STRICT;
  `;

export function toVersion1(sql: Sql): Promise<void> {
  return sql.exec(TABLES);
}
