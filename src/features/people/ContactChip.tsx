import { useState, type ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import { useAsk } from '@/components/Dialog';
import { Row, RowGroup } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { describeOffer, findOffer, type HeldContact } from '@/domain/contactChanges';
import type { DeviceContact } from '@/domain/contacts';
import type { Person } from '@/domain/model';
import { openSystemSettings } from '@/services/otherApps';
import { deviceRegion } from '@/services/region';
import { useNotebook } from '@/state/NotebookProvider';
import { useAttempt, useShowToast } from '@/state/toasts';
import { useToday } from '@/state/useClock';
import { useSubmit } from '@/state/useSubmit';
import { findContact, writeContact } from './saveToContacts';

export function ContactChip({ person }: { person: Person }): ReactNode {
  const notebook = useNotebook();
  const showToast = useShowToast();
  const attempt = useAttempt();
  const ask = useAsk();
  const today = useToday();
  const { submit } = useSubmit();
  const [candidates, setCandidates] = useState<DeviceContact[] | null>(null);
  const run = (action: () => Promise<void>): Promise<void> =>
    submit(() => attempt(action, 'Couldn’t save to contacts'));

  async function offerToTake(held: HeldContact): Promise<void> {
    const offer = findOffer(person, held, deviceRegion(), today);
    if (!offer) return;
    const what = describeOffer(offer);
    const question = { title: `Add to ${person.name}’s page?`, body: `The contact has ${what}.` };
    if (!(await ask({ ...question, yes: 'Add to page', no: 'Not now' }))) return;
    await notebook.takeFromContact(person.id, offer);
    showToast({ message: `Added ${what} to ${person.name}’s page` });
  }

  async function write(contact: DeviceContact | null): Promise<void> {
    setCandidates(null);
    const { held, news } = await writeContact(notebook, person, contact);
    showToast({ message: news });
    await attempt(() => offerToTake(held));
  }

  async function save(): Promise<void> {
    const found = await findContact(notebook, person, () =>
      ask({
        title: `Is ${person.name} already in your contacts?`,
        body: 'The app can see only the contacts you have shared with it.',
        yes: 'Share the contact',
        no: 'New contact',
      }),
    );
    if (found.kind === 'decided') await write(found.contact);
    else if (found.kind === 'doubtful') setCandidates(found.candidates);
    else if (found.kind === 'denied') {
      const action = { label: 'Open Settings', onPress: () => attempt(openSystemSettings) };
      showToast({ message: 'Allow Contacts in Settings to save people', isError: true, action });
    }
  }

  return (
    <>
      <Chip icon="person-add-outline" label="Save to contacts" onPress={() => run(save)} />
      {candidates && (
        <Sheet title="Which contact?" onClose={() => setCandidates(null)}>
          <Text tone="textSoft">Nothing that you put in the contact yourself is changed.</Text>
          <RowGroup foldAfter={8}>
            <Row icon="add" title="New contact" onPress={() => run(() => write(null))} />
            {candidates.map((contact) => (
              <Row
                key={contact.id}
                icon="person-outline"
                title={contact.name || 'No name'}
                subtitle={contact.phones.join(', ')}
                onPress={() => run(() => write(contact))}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
