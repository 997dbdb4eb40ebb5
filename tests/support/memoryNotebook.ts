import initSqlJs from 'sql.js';
import { openDatabase } from '../../src/storage/database';
import { createNotebook } from '../../src/storage/notebook';

let loading;

/** An in-memory SQLite behind the app's connection interface. `connection.before` sees each statement. */
export async function connectInMemory(bytes?) {
  const { Database } = await (loading ??= initSqlJs());
  const sqlite = new Database(bytes && new Uint8Array(bytes));
  const rows = (sql, params = []) => {
    const statement = sqlite.prepare(sql, params);
    try {
      const found = [];
      while (statement.step()) found.push(statement.getAsObject());
      return found;
    } finally {
      statement.free();
    }
  };
  const connection = {
    sqlite,
    rows,
    before: (_sql) => undefined,
    async exec(script) {
      connection.before(script);
      sqlite.exec(script);
    },
    async query(sql, params) {
      connection.before(sql);
      return rows(sql, params);
    },
    close: async () => undefined,
  };
  return connection;
}

let lastId = 0;

/** The real repository over an in-memory database, with a clock that ticks a second per action. */
export async function memoryNotebook(start = '2027-01-06T12:00:00', bytes?) {
  const connection = await connectInMemory(bytes);
  const clock = { time: new Date(start).getTime() };
  const newId = () => `00000000-0000-4000-8000-${String(++lastId).padStart(12, '0')}`;
  const now = () => new Date((clock.time += 1000));
  const notebook = createNotebook(await openDatabase(connection, { now, newId }));
  const tables = connection
    .rows("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .map(({ name }) => name);
  return {
    notebook,
    connection,
    newId,
    rows: connection.rows,
    passDays: (days) => void (clock.time += days * 24 * 60 * 60 * 1000),
    dump: () => Object.fromEntries(tables.map((table) => [table, connection.rows(`SELECT * FROM ${table}`)])),
    /** Saves as the sheet does: under the active gathering and its place. */
    async capture(name, detail = '', { place = null, metAgainId = null } = {}) {
      const gathering = await notebook.getActiveGathering();
      return notebook.saveCapture({
        draft: { id: newId(), name, detail, place },
        metAgainId,
        gatheringId: gathering?.id ?? null,
        gatheringPlaceId: gathering?.placeId ?? null,
      });
    },
    startGathering: (name, place = null, endingId = null) =>
      notebook.startGathering({ name, placeId: place?.id ?? null, endingId }),
  };
}

export const names = (items) => items.map(({ name }) => name);

export const personForm = (fields) => ({
  name: 'Ravi',
  phone: '',
  birthdayDay: '',
  birthdayMonth: '',
  birthdayYear: '',
  tags: [],
  newTag: '',
  places: [],
  inCircle: false,
  rhythmDays: '30',
  ...fields,
});
