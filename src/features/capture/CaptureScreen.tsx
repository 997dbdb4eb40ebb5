import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { ReadFailure } from '@/components/Page';
import { goBack } from '@/components/pane';
import { Sheet } from '@/components/Sheet';
import { readCaptureLink } from '@/domain/captureLink';
import { LIMITS } from '@/domain/limits';
import { useNotebook } from '@/state/NotebookProvider';
import { useOfferUndo } from '@/state/toasts';
import type { Notebook } from '@/storage/notebook';
import { CaptureSheet } from './CaptureSheet';
import type { CaptureStart } from './useCapture';
import { blankDraft } from './useDraft';

type Params = Partial<Record<'name' | 'detail' | 'text' | 'gatheringId' | 'placeId' | 'draftId', string>>;

const LINK_TOO_LONG = `That link has more than ${LIMITS.link.toLocaleString('en')} characters, so it wasn’t used.`;

async function prepare(notebook: Notebook, params: Params): Promise<CaptureStart> {
  const link = readCaptureLink(params);
  const [drafts, presetGathering, activeGathering, presetPlace] = await Promise.all([
    notebook.listDrafts(),
    params.gatheringId ? notebook.getGathering(String(params.gatheringId)) : null,
    notebook.getActiveGathering(),
    params.placeId ? notebook.getPlace(String(params.placeId)) : null,
  ]);

  const linked = link.kind === 'words' ? link.words : null;
  // Opening the same link again takes up its draft instead of adding another.
  const stored = linked
    ? drafts.find(({ name, detail }) => name === linked.name && detail === linked.detail)
    : (drafts.find(({ id }) => id === params.draftId) ?? drafts[0]);
  const draft = stored ?? { ...blankDraft(null), ...linked };
  return {
    draft: { ...draft, place: presetPlace ?? draft.place },
    otherDrafts: drafts.filter((other) => other !== stored),
    origin: linked ? 'link' : stored ? 'draft' : 'blank',
    gathering: presetGathering ?? activeGathering,
    presetPlace,
    refusal: link.kind === 'tooLong' ? LINK_TOO_LONG : null,
  };
}

export function CaptureScreen(): ReactNode {
  const params = useLocalSearchParams<Params>();
  const notebook = useNotebook();
  const offerUndo = useOfferUndo();
  useEffect(() => offerUndo(null), [offerUndo]);
  // Read once, not live: from here on the sheet's words are the user's.
  const start = useQuery({ queryKey: ['captureStart', params], queryFn: () => prepare(notebook, params) });

  if (start.data) return <CaptureSheet key={start.dataUpdatedAt} start={start.data} />;
  return (
    start.isError && (
      <Sheet isRoute title="Add person" onClose={goBack}>
        <ReadFailure live={start} />
      </Sheet>
    )
  );
}
