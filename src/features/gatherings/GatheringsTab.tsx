import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { TabHeader } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { ListPage } from '@/components/Page';
import { SplitView, type ListProps } from '@/components/SplitView';
import { GatheringBanner } from '@/entities/gatherings/GatheringBanner';
import { GatheringRow } from '@/entities/gatherings/GatheringRow';
import { useLive, usePaging } from '@/state/useLive';
import { GatheringPage } from './GatheringPage';
import { StartSheet } from './StartSheet';

function GatheringList({ selectedId, onOpen }: ListProps): ReactNode {
  const paging = usePaging();
  const gatherings = useLive('listGatherings', paging.limit);
  const [isStarting, setIsStarting] = useState(false);
  return (
    <>
      <ListPage
        live={gatherings}
        items={gatherings.data}
        paging={paging}
        renderRow={(gathering) => (
          <GatheringRow
            gathering={gathering}
            isSelected={gathering.id === selectedId}
            onPress={() => onOpen(gathering.id)}
          />
        )}
        empty={
          <Notice
            icon="sparkles-outline"
            title="Going somewhere with new faces?"
            body="While a gathering is on, everyone you add is filed under it."
          />
        }
      >
        <TabHeader label="When you met" title="Gatherings" />
        <GatheringBanner onlyLingering />
        <Button label="Start gathering" icon="add" kind="main" onPress={() => setIsStarting(true)} />
      </ListPage>
      {isStarting && <StartSheet onClose={() => setIsStarting(false)} />}
    </>
  );
}

export function GatheringsTab(): ReactNode {
  return (
    <SplitView
      List={GatheringList}
      Detail={GatheringPage}
      route="/gathering"
      placeholder="Choose a gathering to see who you met."
    />
  );
}
