import { linkToPath } from '@/domain/captureLink';
import identity from '@/services/appIdentity.json';

export function redirectSystemPath({ path }: { path: string }): string {
  return linkToPath(path, identity.scheme);
}
