import { useState, type ReactNode } from 'react';
import { Chip, Chips } from '@/components/Chip';
import { Section } from '@/components/Section';
import { TextSheet } from '@/components/TextSheet';
import { tagLabel } from '@/domain/limits';
import { useNotebook } from '@/state/NotebookProvider';
import type { Profile } from '@/storage/people';

export function TagSection({ person: { id, tags } }: { person: Profile }): ReactNode {
  const notebook = useNotebook();
  /** The tag being edited; an empty label is a new one. */
  const [open, setOpen] = useState<string | null>(null);
  const replaceBy = (labels: string[]): Promise<void> =>
    notebook.setTags(id, open ? tags.flatMap((tag) => (tag === open ? labels : tag)) : [...tags, ...labels]);
  return (
    <Section label="Common ground" onAdd={{ label: 'Add common ground', onPress: () => setOpen('') }}>
      <Chips>
        {tags.map((tag) => (
          <Chip key={tag} label={tag} onPress={() => setOpen(tag)} />
        ))}
      </Chips>
      {open !== null && (
        <TextSheet
          title="Common ground"
          label="Something you share"
          rule={tagLabel}
          initial={open}
          onSave={(label) => replaceBy([label])}
          onDelete={open ? () => replaceBy([]) : undefined}
          onClose={() => setOpen(null)}
        />
      )}
    </Section>
  );
}
