import type { Draft, Words } from '@/domain/model';
import { tidyBody, tidyLine } from '@/domain/text';
import type { Database, Sql } from './database';

/** Oldest first, so that a draft set aside by a link is the next to return. */
export async function listDrafts(sql: Sql): Promise<Draft[]> {
  const rows = await sql.all<Words & { id: string; placeId: string | null; placeName: string }>(
    `SELECT draft.id, draft.name, detail, placeId, place.name AS placeName
     FROM draft LEFT JOIN place ON place.id = placeId ORDER BY draft.rowid`,
  );
  return rows.map(({ placeId, placeName, ...draft }) => ({
    ...draft,
    place: placeId === null ? null : { id: placeId, name: placeName },
  }));
}

export async function dropDraft(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM draft WHERE id = ?', id);
}

/** Keeps the words whatever their length. A draft without words is dropped. */
export async function keepDraft(sql: Sql, { id, name, detail, place }: Draft): Promise<void> {
  if (tidyLine(name + detail) === '') return dropDraft(sql, id);
  await sql.run(
    `INSERT INTO draft (id, name, detail, placeId) VALUES (?, ?, ?, (SELECT id FROM place WHERE id = ?))
     ON CONFLICT DO UPDATE SET name = excluded.name, detail = excluded.detail, placeId = excluded.placeId`,
    id,
    tidyBody(name),
    tidyBody(detail),
    place?.id ?? null,
  );
}

/**
 * Keeps a draft at every keystroke. Keystrokes that come while a write waits its turn join that
 * write, so fast typing never builds a queue in front of Save.
 */
export function createDraftKeeper(database: Database): (draft: Draft) => Promise<void> {
  let waiting: { draft: Draft; written: Promise<void> } | null = null;
  return (draft) => {
    if (waiting?.draft.id === draft.id) {
      waiting.draft = draft;
      return waiting.written;
    }
    const stopWaiting = (): void => {
      if (waiting === entry) waiting = null;
    };
    const write = (sql: Sql): Promise<void> => {
      stopWaiting();
      return keepDraft(sql, entry.draft);
    };
    const entry = { draft, written: database.write(write).finally(stopWaiting) };
    waiting = entry;
    return entry.written;
  };
}
