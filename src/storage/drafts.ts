import type { Database, Sql } from './database';

export type DraftKind = 'capture' | 'form';

/** The last touched first. */
export async function readDrafts<Content>(sql: Sql, kind: DraftKind): Promise<Content[]> {
  const query = 'SELECT content FROM draft WHERE kind = ? ORDER BY rowid DESC';
  return (await sql.all<{ content: string }>(query, kind)).map(
    ({ content }) => JSON.parse(content) as Content,
  );
}

export async function getDraft(sql: Sql, id: string): Promise<object | null> {
  const row = await sql.first<{ content: string }>('SELECT content FROM draft WHERE id = ?', id);
  return row && (JSON.parse(row.content) as object);
}

export async function dropDraft(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM draft WHERE id = ?', id);
}

/** Stores a draft whole, or drops it when given null. */
export type KeepDraft = (kind: DraftKind, id: string, content: object | null) => Promise<void>;

/**
 * Keeps a draft at every keystroke. Keystrokes that come while a write waits its turn join that
 * write, so fast typing never builds a queue in front of Save.
 */
export function createDraftKeeper(database: Database): KeepDraft {
  const waiting = new Map<string, { content: object | null; written: Promise<void> }>();
  return (kind, id, content) => {
    const joined = waiting.get(id);
    if (joined) {
      joined.content = content;
      return joined.written;
    }
    const stopWaiting = (): void => {
      if (waiting.get(id) === entry) waiting.delete(id);
    };
    async function write(sql: Sql): Promise<void> {
      stopWaiting();
      if (entry.content === null) return dropDraft(sql, id);
      await sql.run(
        'REPLACE INTO draft (id, kind, content) VALUES (?, ?, ?)',
        id,
        kind,
        JSON.stringify(entry.content),
      );
    }
    const entry = { content, written: database.write(write).finally(stopWaiting) };
    waiting.set(id, entry);
    return entry.written;
  };
}
