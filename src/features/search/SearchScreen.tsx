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
          Any clues will do, together or alone: how a name sounds, where you met, a word from a note or part
          of a phone number.
        </Text>
      ) : (
        <SearchResults query={query} onOpenPerson={(id) => router.push(`/person?id=${id}`)} />
      )}
    </Page>
  );
}
