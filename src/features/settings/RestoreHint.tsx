import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { useDataActions } from './useDataActions';

/** For the empty first screen. */
export function RestoreHint(): ReactNode {
  const { restore, sheet } = useDataActions();
  return (
    <>
      <Button label="Have an export? Restore it" kind="bare" onPress={restore} />
      {sheet}
    </>
  );
}
