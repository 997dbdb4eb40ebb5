import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Row, RowGroup } from '@/components/Row';
import { useDataActions } from './useDataActions';

/** Stands in for every page while the notebook is too damaged to open. */
export function DamagedScreen(): ReactNode {
  const actions = useDataActions();
  return (
    <Page>
      <Notice
        icon="alert-circle-outline"
        title="Your notebook is damaged."
        body="Its file on this device can’t be read. The app has deleted nothing, and keeps what is left whichever you choose."
      />
      <RowGroup>
        <Row
          icon="download-outline"
          title="Restore from an export"
          subtitle="Go on from your last copy"
          onPress={actions.restore}
        />
        <Row
          icon="medkit-outline"
          title="Save the damaged file"
          subtitle="With your photos, for someone who can try to repair it"
          onPress={() => actions.saveDamaged('inPlace')}
        />
        <Row
          icon="add"
          title="Start afresh"
          subtitle="With an empty notebook"
          onPress={actions.startAfresh}
        />
      </RowGroup>
      {actions.sheet}
    </Page>
  );
}
