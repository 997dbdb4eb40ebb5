import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { InnerHeader } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { explain, isOutOfSpace, Refusal } from '@/domain/refusal';

const LONG_WAIT_MS = 1_000;

/** Only the first launch after an update, with a large notebook, takes this long. */
export function StillOpening(): ReactNode {
  const [isLong, setIsLong] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsLong(true), LONG_WAIT_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isLong && (
      <View style={StyleSheet.absoluteFill}>
        <Page>
          <Notice
            icon="book-outline"
            title="Opening your notebook…"
            body="After an update this can take a moment."
          />
        </Page>
      </View>
    )
  );
}

export function OpenElsewhere(): ReactNode {
  return (
    <Page>
      <Notice
        icon="copy-outline"
        title="Your notebook is open in another tab."
        body="Use it there, or close that tab and it will open here."
      />
    </Page>
  );
}

export function CannotOpen({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const cause =
    error instanceof Refusal || isOutOfSpace(error)
      ? explain(error, 'There is no room for it')
      : `The database said: ${String(error).replace(/^(Error: )+/, '')}. Nothing in it has been changed.`;
  return (
    <Page>
      <Notice icon="alert-circle-outline" title="Your notebook couldn’t be opened." body={cause}>
        <Button label="Retry" kind="main" onPress={onRetry} />
      </Notice>
    </Page>
  );
}

export function Crashed({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Page>
      <Notice icon="alert-circle-outline" title="Something went wrong." body="Everything you saved is safe.">
        <Button label="Retry" kind="main" onPress={retry} />
      </Notice>
    </Page>
  );
}

export function NoSuchPage(): ReactNode {
  return (
    <Page>
      <InnerHeader label="Link" title="Not here" />
      <Notice icon="help-circle-outline" title="That link leads to no page.">
        <Button label="Return to the notebook" kind="main" onPress={() => router.dismissTo('/')} />
      </Notice>
    </Page>
  );
}
