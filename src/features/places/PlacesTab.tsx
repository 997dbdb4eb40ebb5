import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { TabHeader } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { ListPage } from '@/components/Page';
import { SplitView, type ListProps } from '@/components/SplitView';
import { PlaceRow } from '@/entities/places/PlaceRow';
import { useLive, usePaging } from '@/state/useLive';
import { PlacePage } from './PlacePage';
import { PlaceSheet } from './PlaceSheet';

function PlaceList({ selectedId, onOpen }: ListProps): ReactNode {
  const paging = usePaging();
  const places = useLive('listPlaces', paging.limit);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <ListPage
        live={places}
        items={places.data}
        paging={paging}
        renderRow={(place) => (
          <PlaceRow place={place} isSelected={place.id === selectedId} onPress={() => onOpen(place.id)} />
        )}
        empty={
          <Notice
            icon="location-outline"
            title="Add the places where you meet people."
            body="Each one keeps a list of who you met there."
          />
        }
      >
        <TabHeader label="Where you meet" title="Places" />
        <Button label="Add place" icon="add" kind="main" onPress={() => setIsAdding(true)} />
      </ListPage>
      {isAdding && <PlaceSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}

export function PlacesTab(): ReactNode {
  return (
    <SplitView
      List={PlaceList}
      Detail={PlacePage}
      route="/place"
      placeholder="Choose a place to see who you met there."
    />
  );
}
