import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ReadFailure } from '@/components/Page';
import { goBack } from '@/components/pane';
import { Sheet } from '@/components/Sheet';
import { newId } from '@/services/ids';
import { useNotebook } from '@/state/NotebookProvider';
import { CaptureSheet } from './CaptureSheet';
import type { CaptureStart } from './useCaptureState';

export function CaptureScreen(): ReactNode {
  const params = useLocalSearchParams();
  const notebook = useNotebook();
  const [opening] = useState(newId);

  async function prepare(): Promise<CaptureStart> {
    const [gatheringId = null, placeId = null] = [params.gatheringId, params.placeId].map(
      (id) => id && String(id),
    );
    const [drafts, preset] = await Promise.all([
      notebook.listDrafts(),
      notebook.getPreset(gatheringId, placeId),
    ]);
    return { drafts, preset, venueId: gatheringId ?? placeId };
  }
  // Read once, not live: from here on the sheet's words are the user's.
  const start = useQuery({ queryKey: ['captureStart', opening], queryFn: prepare });

  if (start.data) return <CaptureSheet start={start.data} />;
  return (
    start.isError && (
      <Sheet isRoute title="Add person" onClose={goBack}>
        <ReadFailure live={start} />
      </Sheet>
    )
  );
}
