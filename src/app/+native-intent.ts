import { router, type Href } from 'expo-router';
import { linkToPath } from '@/domain/captureLink';
import identity from '@/services/appIdentity.json';

export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  const target = linkToPath(path, identity.scheme);
  if (initial || target === path || target.startsWith('/capture')) return target;
  // Left to the router, a link would take the place of an open page and lose its edits.
  if (/[?&]id=/.test(target)) router.push(target as Href);
  else router.navigate(target as Href);
  return null;
}
