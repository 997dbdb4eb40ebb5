import { useQuery } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useRoute } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { Row, RowGroup } from '@/components/Row';
import { Section } from '@/components/Section';
import { showDate } from '@/domain/calendar';
import { databaseFiles } from '@/services/databaseFiles';
import { useLive } from '@/state/useLive';
import { useDataActions } from './useDataActions';

export function DataSection(): ReactNode {
  const navigation = useNavigation();
  const { key, name } = useRoute();
  const lastExport = useLive('getLastExport').data;
  const setAside = useQuery({ queryKey: ['setAside'], queryFn: databaseFiles.hasSetAside });
  const actions = useDataActions(() => {
    // The pages behind hold searches and selections from the notebook that has gone.
    navigation.dispatch({
      type: 'RESET',
      payload: { index: 1, routes: [{ name: '(tabs)' }, { key, name }] },
    });
  });
  const when = lastExport
    ? `Last made ${showDate(lastExport)}.`
    : lastExport === null
      ? 'None made yet.'
      : '';

  return (
    <Section label="Your data">
      <RowGroup>
        <Row
          icon="share-outline"
          title="Export"
          subtitle={`There is no cloud backup, so an export is your only spare copy. ${when}`}
          onPress={actions.exportAll}
        />
        <Row
          icon="download-outline"
          title="Restore"
          subtitle="From an export, in place of this notebook"
          onPress={actions.restore}
        />
        {setAside.data && (
          <Row
            icon="medkit-outline"
            title="Save the damaged file"
            subtitle="It is kept, with its photos, until you delete all data."
            onPress={() => actions.saveDamaged('setAside')}
          />
        )}
        <Row icon="trash-outline" title="Delete all data" onPress={actions.eraseAll} />
      </RowGroup>
      {actions.sheet}
    </Section>
  );
}
