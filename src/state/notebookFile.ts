import { inBatches } from '@/domain/queue';
import { Damage, Refusal } from '@/domain/refusal';
import { databaseFiles } from '@/services/databaseFiles';
import { newId } from '@/services/ids';
import { notifications } from '@/services/notifications';
import { photoFiles } from '@/services/photoFiles';
import { claimSoleAccess, retryOpening } from '@/services/soleAccess';
import { connect, type SqlConnection } from '@/services/sqlite';
import { zips } from '@/services/zips';
import type { OnProgress } from '@/services/zips.types';
import { nameDamage, openDatabase, type OpenDatabase } from '@/storage/database';
import { createNotebook, type Notebook } from '@/storage/notebook';
import { createReopenable } from '@/storage/reopenable';
import { createSignal } from './signal';

export type Opening =
  | { status: 'waiting' }
  /** While it is opening, the notebook's reads wait. */
  | { status: 'opening' | 'open' | 'damaged'; notebook: Notebook }
  | { status: 'failed'; error: unknown; retry(): void };

// These outlive the components: Android can rebuild the screens while the connection stays open.
const database = createReopenable();
const notebook = createNotebook(database);
export const opening = createSignal<Opening>({ status: 'opening', notebook });
let hasBegun = false;

const surroundings = { now: () => new Date(), newId };
const hasPhotos = async (): Promise<boolean> => (await photoFiles.list()).length > 0;
const openBlank = async (): Promise<OpenDatabase> => openDatabase(await connect(), surroundings);

async function connectUnlessLost(): Promise<SqlConnection> {
  if (databaseFiles.hasOnlyLog()) throw new Damage();
  return connect().catch(nameDamage);
}

/** Safe to repeat. The mark goes before a new database is made, so nothing new is ever wiped. */
async function wipe(onProgress?: OnProgress): Promise<{ isClean: boolean }> {
  try {
    await databaseFiles.remove();
    const traces = [
      databaseFiles.removeSetAside,
      async () => inBatches(await photoFiles.list(), photoFiles.remove, onProgress),
      zips.clearLeftovers,
      photoFiles.discardAllTemporary,
      () => notifications.clear(),
    ];
    const outcomes = await Promise.allSettled(traces.map(async (remove) => remove()));
    await databaseFiles.markErasing(false);
    return { isClean: outcomes.every(({ status }) => status === 'fulfilled') };
  } catch {
    throw new Refusal('Delete all data couldn’t finish. It carries on when you retry.');
  }
}

async function openStored(): Promise<OpenDatabase> {
  await claimSoleAccess(() => opening.set({ status: 'waiting' }));
  // Side by side, so that looking for the mark does not hold up the launch.
  const connecting = connectUnlessLost();
  const [isErasing, connection] = await Promise.all([
    databaseFiles.isErasing(),
    connecting.catch(() => null),
  ]);
  if (!isErasing) return openDatabase(await connecting, { ...surroundings, wasInUse: hasPhotos });
  await connection?.close();
  await wipe();
  return openBlank();
}

async function openOrExplain(): Promise<void> {
  try {
    await database.reopen(openStored);
    opening.set({ status: 'open', notebook });
  } catch (error) {
    const retry = (): void => retryOpening(() => void openOrExplain());
    opening.set(
      error instanceof Damage ? { status: 'damaged', notebook } : { status: 'failed', error, retry },
    );
  }
}

export function openOnce(): void {
  if (!hasBegun) void openOrExplain();
  hasBegun = true;
}

/** Puts a blank database in place of the one that `clear` takes away. If that fails, whatever is left opens. */
async function exchange(clear: () => Promise<unknown>): Promise<void> {
  try {
    await database.reopen(() => clear().then(openBlank));
    opening.set({ status: 'open', notebook });
  } catch (error) {
    await openOrExplain();
    throw error;
  }
}

/** Starts a blank notebook, and keeps the damaged one's files and photos. */
export function setDamagedAside(): Promise<void> {
  return exchange(() => databaseFiles.setAside(new Date().toISOString().replace(/[:.]/g, '-')));
}

/** Removes the files themselves, which works however damaged they are. Once begun, a kill only delays it. */
export async function eraseFiles(onProgress: OnProgress): Promise<void> {
  await databaseFiles.markErasing(true);
  let isClean = false;
  await exchange(async () => ({ isClean } = await wipe(onProgress)));
  if (!isClean)
    throw new Refusal('The notebook is empty, but some of its files couldn’t be wiped. Try again.');
}
