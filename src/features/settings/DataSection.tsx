import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { Row, RowGroup } from '@/components/Row';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { TextSheet } from '@/components/TextSheet';
import { countPeople, fold } from '@/domain/text';
import type { OnProgress } from '@/services/zips.types';
import { useNotebook } from '@/state/NotebookProvider';
import { useAttempt, useOfferUndo, useShowToast } from '@/state/toasts';
import { eraseEverything, exportNotebook, restoreNotebook } from './transfer';

const confirmation = z.string().refine((text) => fold(text) === 'delete', 'Type the word DELETE to go on.');

type Job = 'export' | 'restore';

export function DataSection(): ReactNode {
  const notebook = useNotebook();
  const attempt = useAttempt();
  const showToast = useShowToast();
  const offerUndo = useOfferUndo();
  const [job, setJob] = useState<Job | null>(null);
  const [percent, setPercent] = useState(0);
  const [isErasing, setIsErasing] = useState(false);

  function reportReplaced(message: string): void {
    offerUndo(null);
    showToast({ message });
  }
  async function run(name: Job, work: (onProgress: OnProgress) => Promise<void>): Promise<void> {
    const onProgress: OnProgress = (fraction) => {
      setJob(name);
      setPercent(Math.floor(fraction * 100));
    };
    showToast(null);
    await attempt(() => work(onProgress), `Couldn’t ${name}`);
    setJob(null);
  }
  const startExport = (): Promise<void> =>
    run('export', (onProgress) => exportNotebook(notebook, onProgress));
  const startRestore = (): Promise<void> =>
    run('restore', async (onProgress) => {
      const count = await restoreNotebook(notebook, onProgress);
      if (count !== null) reportReplaced(`Restored ${countPeople(count)}`);
    });
  const progress = `Working… ${percent > 0 ? `${percent}%` : ''}`;
  const whenIdle = (action: () => void): (() => void) | undefined => (job ? undefined : action);

  return (
    <Section label="Your data">
      <RowGroup>
        <Row
          icon="share-outline"
          title="Export"
          subtitle={
            job === 'export' ? progress : 'There is no cloud backup, so an export is your only spare copy.'
          }
          onPress={whenIdle(startExport)}
        />
        <Row
          icon="download-outline"
          title="Restore"
          subtitle={job === 'restore' ? progress : 'From an export, into an empty notebook'}
          onPress={whenIdle(startRestore)}
        />
        <Row icon="trash-outline" title="Delete all data" onPress={whenIdle(() => setIsErasing(true))} />
      </RowGroup>
      {isErasing && (
        <TextSheet
          title="Delete all data?"
          label="Type DELETE to confirm"
          rule={confirmation}
          submitLabel="Delete everything"
          submitKind="danger"
          onSave={() => eraseEverything(notebook).then(() => reportReplaced('Everything was deleted'))}
          onClose={() => setIsErasing(false)}
        >
          <Text tone="textSoft">
            Every person, note, photo and reminder goes for good. Only an export can bring them back.
          </Text>
        </TextSheet>
      )}
    </Section>
  );
}
