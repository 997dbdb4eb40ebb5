import type { PersonSummary } from '@/domain/model';

export type Face = Omit<PersonSummary, 'detail'>;

const MOST_FACES = 5;
/** Faces are picked from so many people, however many were met there. */
const CANDIDATES = 60;

/** A column of a few people from the meetings that meet the condition, those with photos first. */
export const facesColumn = (condition: string): string => `(
  SELECT json_group_array(json_object('id', id, 'name', name, 'photoUri', photoUri)) FROM (
    SELECT id, name, photoUri FROM person
    WHERE id IN (SELECT DISTINCT personId FROM meeting WHERE ${condition} LIMIT ${CANDIDATES})
    ORDER BY photoUri IS NULL, seq LIMIT ${MOST_FACES})) AS faces`;

/** A row as SQLite gives it, with that column still in JSON. */
export type Packed<Row> = Omit<Row, 'faces'> & { faces: string };

export function unpackFaces<Row extends { faces: string }>(row: Row): Omit<Row, 'faces'> & { faces: Face[] } {
  return { ...row, faces: JSON.parse(row.faces) as Face[] };
}
