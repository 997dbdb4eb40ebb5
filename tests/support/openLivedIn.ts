import { restoreZip } from './errands';
import { livedInNotebook, livedInZip } from './livedIn';

/** Restores the lived-in notebook on Thursday 11 March 2027, after any `change` to it, and opens a route. */
export async function openLivedIn(app, path = '/', change?) {
  const notebook = livedInNotebook('2027-03-11');
  change?.(notebook);
  await app.page.clock.setSystemTime('2027-03-11T15:00:00');
  await app.open('/settings');
  await restoreZip(app, livedInZip(notebook));
  await app.open(path);
}
