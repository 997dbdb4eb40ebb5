import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

/** The route for a page that shows one stored thing, named by `?id=`. */
export function routeById(Page: ComponentType<{ id: string }>): () => ReactNode {
  return function Route() {
    const id = String(useLocalSearchParams().id);
    return <Page key={id} id={id} />;
  };
}
