import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { InnerHeader } from '@/components/Header';
import { Page } from '@/components/Page';
import { Text } from '@/components/Text';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';

export function SearchScreen(): ReactNode {
  const [query, setQuery] = useState('');
  return (
    <Page>
      <InnerHeader label="Your notebook" title="Search" hasSearch={false} />
      <SearchField query={query} onChange={setQuery} autoFocus />
      {query.trim() === '' ? (
        <Text tone="textSoft">
          Any word will do: part of a name, a detail, a note, a gift idea or a place.
        </Text>
      ) : (
        <SearchResults query={query} onOpenPerson={(id) => router.push(`/person?id=${id}`)} />
      )}
    </Page>
  );
}
