import { useState, type ReactNode } from 'react';
import { RoundButton } from '@/components/Button';
import { Row, RowGroup } from '@/components/Row';
import { Section } from '@/components/Section';
import { SwipeRow } from '@/components/SwipeRow';
import { TextSheet } from '@/components/TextSheet';
import { useDeletion } from '@/components/useDeletion';
import type { Detail } from '@/domain/model';
import { useNotebook } from '@/state/NotebookProvider';
import { useAttempt } from '@/state/toasts';
import { JOTTING_RULES, type JottingKind } from '@/storage/jottings';

const WORDING = {
  detail: { section: 'Details', field: 'Detail', noun: 'detail' },
  giftIdea: { section: 'Gift ideas', field: 'Gift idea', noun: 'gift idea' },
};

interface Props {
  kind: JottingKind;
  personId: string;
  jottings: (Detail & { done?: boolean })[];
}

export function JottingSection({ kind, personId, jottings }: Props): ReactNode {
  const notebook = useNotebook();
  const attempt = useAttempt();
  const confirmDeletion = useDeletion();
  const [open, setOpen] = useState<Detail | 'new' | null>(null);
  const { section, field, noun } = WORDING[kind];
  const edited = open === 'new' ? null : open;
  const remove = (id: string): Promise<void> => notebook.deleteJotting(kind, personId, id);
  return (
    <Section label={section} onAdd={{ label: `Add ${noun}`, onPress: () => setOpen('new') }}>
      <RowGroup foldAfter={8}>
        {jottings.map(({ id, text, done }) => (
          <SwipeRow key={id} onDelete={() => confirmDeletion(`Delete this ${noun}?`, text, () => remove(id))}>
            <Row
              isProse
              title={text}
              subtitle={done ? 'Done' : null}
              onPress={() => setOpen({ id, text })}
              accessory={
                done !== undefined && (
                  <RoundButton
                    role="checkbox"
                    aria-checked={done}
                    label={`Done: ${text}`}
                    icon={done ? 'checkmark-circle' : 'ellipse-outline'}
                    kind="bare"
                    onPress={() => attempt(() => notebook.setGiftDone(personId, id, !done))}
                  />
                )
              }
            />
          </SwipeRow>
        ))}
      </RowGroup>
      {open && (
        <TextSheet
          title={`${edited ? 'Edit' : 'New'} ${noun}`}
          label={field}
          rule={JOTTING_RULES[kind]}
          initial={edited?.text}
          onSave={(text) =>
            edited
              ? notebook.editJotting(kind, personId, edited.id, text)
              : notebook.addJotting(kind, personId, text)
          }
          onDelete={edited ? () => remove(edited.id) : undefined}
          onClose={() => setOpen(null)}
        />
      )}
    </Section>
  );
}
