import { router } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Dock } from '@/components/Dock';
import { PaneContext, WHOLE_SCREEN } from '@/components/pane';
import { readingOnlyInSight } from '@/state/onScreen';
import { AfterCapture } from './AfterCapture';

const TABS = [
  { name: 'index', label: 'People', icon: 'people-outline' },
  { name: 'circle', label: 'Circle', icon: 'heart-outline' },
  { name: 'gatherings', label: 'Gatherings', icon: 'sparkles-outline' },
  { name: 'places', label: 'Places', icon: 'location-outline' },
] as const;

const UNDER_DOCK = { ...WHOLE_SCREEN, hasDock: true };

function renderDock({ state, navigation }: BottomTabBarProps): ReactNode {
  function open(name: string): void {
    const current = state.routes[state.index];
    // The list of a tab that is already open hears this, and scrolls to its top.
    if (current?.name === name)
      navigation.emit({ type: 'tabPress', target: current.key, canPreventDefault: true });
    else navigation.navigate(name);
  }
  const tabs = TABS.map((tab) => ({
    ...tab,
    isSelected: state.routes[state.index]?.name === tab.name,
    onPress: () => open(tab.name),
  }));
  return <Dock tabs={tabs} actionLabel="Add person" onAction={() => router.navigate('/capture')} />;
}

export function MainTabs(): ReactNode {
  return (
    <AfterCapture>
      <PaneContext value={UNDER_DOCK}>
        <Tabs
          tabBar={renderDock}
          screenLayout={readingOnlyInSight}
          screenOptions={({ navigation, route }) => {
            const { routes, index } = navigation.getState();
            // A browser stacks the other tabs behind this one, where they would show through.
            return {
              headerShown: false,
              sceneStyle: { display: routes[index]?.key === route.key ? 'flex' : 'none' },
            };
          }}
        >
          {TABS.map(({ name }) => (
            <Tabs.Screen key={name} name={name} />
          ))}
        </Tabs>
      </PaneContext>
    </AfterCapture>
  );
}
