/** Which tables a statement reads or changes, worked out from its text and the schema's. */

export interface SchemaEntry {
  type: string;
  name: string;
  sql: string | null;
}

/** A kind of change to one table, such as "DELETE person". */
type Change = `${string} ${string}`;

const WRITE = /\b(INSERT|REPLACE|UPDATE|DELETE)(?: OR (\w+))?(?:\s+(?:INTO|FROM))?\s+(?!SET\b)(\w+)/g;
// No screen shows `updatedAt`, and each keystroke in a note moves it.
const ONLY_STAMPS = /^UPDATE \w+ SET updatedAt = \? WHERE/;

function changesIn(sql: string): Change[] {
  if (ONLY_STAMPS.test(sql)) return [];
  return [...sql.matchAll(WRITE)].flatMap(([, verb = '', onConflict, table]) => {
    const replaces = verb === 'REPLACE' || onConflict === 'REPLACE';
    const verbs = replaces ? ['INSERT', 'DELETE'] : sql.includes('DO UPDATE') ? [verb, 'UPDATE'] : [verb];
    return verbs.map((each): Change => `${each} ${table}`);
  });
}

/** What SQLite does by itself after a change, through a foreign key or a trigger. */
function consequencesIn({ type, name, sql }: SchemaEntry): [cause: Change, effect: Change][] {
  if (type === 'trigger') {
    const [, verb, table, body = ''] =
      /(INSERT|UPDATE|DELETE)\b.*? ON (\w+).*?BEGIN(.*)/s.exec(sql ?? '') ?? [];
    return changesIn(body).map((effect) => [`${verb} ${table}`, effect]);
  }
  return [...(sql ?? '').matchAll(/REFERENCES "?(\w+)"? \(\w+\) ON DELETE (\w+)/g)].map(
    ([, parent, action]) => [`DELETE ${parent}`, `${action === 'CASCADE' ? 'DELETE' : 'UPDATE'} ${name}`],
  );
}

/** Every word of a statement, and so every table and view that it can read. */
export const namesIn = (sql: string): string[] => sql.match(/\w+/g) ?? [];

/** Gives the tables and views whose rows those statements can have changed. */
export function createChangeFinder(schema: SchemaEntry[]): (statements: Iterable<string>) => Set<string> {
  const consequences = schema.flatMap(consequencesIn);
  const views = schema
    .filter(({ type }) => type === 'view')
    .map(({ name, sql }) => ({ name, reads: namesIn(sql ?? '') }));
  return (statements) => {
    const changes = new Set([...statements].flatMap(changesIn));
    // A set's loop also visits what is added during it.
    for (const change of changes) {
      for (const [cause, effect] of consequences) if (cause === change) changes.add(effect);
    }
    const changed = new Set([...changes].map((change) => change.slice(change.indexOf(' ') + 1)));
    for (const { name, reads } of views) if (reads.some((table) => changed.has(table))) changed.add(name);
    return changed;
  };
}
