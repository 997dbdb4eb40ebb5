import initSqlJs from 'sql.js';
import { dayOf } from '../../src/domain/calendar';
import { blankDraft } from '../../src/domain/draft';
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
    .rows("SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'")
    .map(({ name }) => name);
  const today = () => dayOf(new Date(clock.time));
  /** A draft as the sheet would open it: under the active gathering, unless another is named. */
  async function draft(
    name,
    detail = '',
    { place = null, metAgainId = null, gatheringId = null, facts = [] } = {},
  ) {
    const metAgain = metAgainId && {
      typed: name,
      id: metAgainId,
      ...(await notebook.getKnownPerson(metAgainId)),
    };
    const chosen = [...(place ? [{ kind: 'place', id: place.id, name: place.name }] : []), ...facts];
    return {
      ...blankDraft(newId(), today(), await notebook.getPreset(gatheringId, null)),
      name,
      detail,
      metAgain,
      chosen,
    };
  }
  return {
    notebook,
    connection,
    newId,
    today,
    draft,
    rows: connection.rows,
    passDays: (days) => void (clock.time += days * 24 * 60 * 60 * 1000),
    dump: () => Object.fromEntries(tables.map((table) => [table, connection.rows(`SELECT * FROM ${table}`)])),
    async capture(...args) {
      const receipt = await notebook.saveCapture(await draft(...args));
      return { ...receipt, person: receipt.people[0] };
    },
    startGathering: (name, place = null, endingId = null) =>
      notebook.startGathering({ name, place, guestIds: [], ending: endingId && { id: endingId } }),
    /** Makes each statement of the action fail in turn, until it gets through. Gives the number of failures. */
    async failAtEachStatement(action, afterFailure) {
      for (let failures = 0; ; failures++) {
        let seen = 0;
        connection.before = () => {
          if (seen++ === failures) throw new Error('disk I/O error');
        };
        const error = await action().then(
          () => null,
          (thrown) => thrown,
        );
        connection.before = () => undefined;
        if (!error) return failures;
        if (error.message !== 'disk I/O error') throw error;
        await afterFailure();
      }
    },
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
