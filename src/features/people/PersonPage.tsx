import type { ReactNode } from 'react';
import { InnerHeader } from '@/components/Header';
import { Found, Page } from '@/components/Page';
import { Row, RowGroup } from '@/components/Row';
import { Section } from '@/components/Section';
import { useLive } from '@/state/useLive';
import { FilingSections } from './FilingSections';

export function PersonPage({ id }: { id: string }): ReactNode {
  return (
    <Found live={useLive('getProfile', id)} what="person">
      {(person) => (
        <Page>
          <InnerHeader label="Person" title={person.name} />
          <Section label="Details">
            <RowGroup>
              {person.details.map((detail) => (
                <Row key={detail.id} isProse title={detail.text} />
              ))}
            </RowGroup>
          </Section>
          <FilingSections person={person} />
        </Page>
      )}
    </Found>
  );
}
