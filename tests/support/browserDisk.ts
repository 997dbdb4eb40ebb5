import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Each file in expo-sqlite's pool starts with a header of this size. */
export const POOL_HEADER = 4096;

/** Leaves the app for a page of the same origin, and waits until its files are let go. */
export async function leaveApp({ page, origin }) {
  await page.goto(`${origin}/font-licence.txt`);
  await page.waitForFunction(() => navigator.locks.query().then(({ held }) => held.length === 0));
}

/** With the app left: rewrites one of SQLite's files, pool header included. Null removes it. Gives what was written. */
export async function changePoolFile({ page }, path, change) {
  const [name, before] = await page.evaluate(async (wanted) => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of pool.values()) {
      const file = await handle.getFile();
      if ((await file.slice(0, 99).text()).startsWith(`/${wanted}\0`))
        return [file.name, new Uint8Array(await file.arrayBuffer())];
    }
  }, path);
  const after = change(Buffer.from(before));
  await page.evaluate(
    async ([poolName, bytes]) => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      for (;;) {
        try {
          if (!bytes) return await pool.removeEntry(poolName);
          return await new Blob([bytes])
            .stream()
            .pipeTo(await (await pool.getFileHandle(poolName)).createWritable());
        } catch (error) {
          // The app's worker outlives its page by a moment.
          if (error.name !== 'NoModificationAllowedError') throw error;
        }
      }
    },
    [name, after && new Uint8Array(after)],
  );
  return after;
}

/** Leaves the origin so many bytes more, or with null as many as it likes. */
export async function limitSpace({ page, origin }, bytes) {
  const devtools = (page.quotaSession ??= await page.context().newCDPSession(page));
  const { usage } = await devtools.send('Storage.getUsageAndQuota', { origin });
  await devtools.send('Storage.overrideQuotaForOrigin', {
    origin,
    ...(bytes !== null && { quotaSize: usage + bytes }),
  });
}

/** Gives a function that kills this browser's processes outright. */
export async function prepareKill({ page }) {
  const devtools = await page.context().browser().newBrowserCDPSession();
  const { processInfo } = await devtools.send('SystemInfo.getProcessInfo');
  return () => {
    // The browser's own process goes last, or it would take the others with it first.
    for (const { id } of processInfo.reverse()) process.kill(id, 'SIGKILL');
  };
}

/** The files of a test's browser profile in which the pattern can be read. */
export function filesHolding(testInfo, pattern) {
  return readdirSync(testInfo.outputPath('profile/Default/File System'), {
    recursive: true,
    withFileTypes: true,
  })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .filter((path) => pattern.test(readFileSync(path, 'latin1')));
}
