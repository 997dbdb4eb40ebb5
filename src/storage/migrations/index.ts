import type { Sql } from '../database';
import { toVersion1 } from './version1';
import { toVersion2 } from './version2';

export type Migration = (sql: Sql) => Promise<void>;

/**
 * Migration N takes a database from version N - 1 to N. A released one is never edited, which is
 * why limits stand in them as plain numbers.
 */
export const MIGRATIONS: Migration[] = [toVersion1, toVersion2];
