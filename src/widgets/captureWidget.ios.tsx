import { AccessoryWidgetBackground, Image, Label, ZStack } from '@expo/ui/swift-ui';
import { accessibilityLabel, containerBackground, widgetURL } from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
import identity from '@/services/appIdentity.json';

interface Props {
  url: string;
}

// Runs in the widget's own process, where nothing outside this function exists.
function AddPersonFace({ url }: Props, { widgetFamily }: WidgetEnvironment): JSX.Element {
  'widget';
  const isRound = widgetFamily === 'accessoryCircular';
  return (
    <ZStack
      modifiers={[widgetURL(url), containerBackground('clear', 'widget'), accessibilityLabel('Add person')]}
    >
      {isRound ? <AccessoryWidgetBackground /> : null}
      {isRound ? (
        <Image systemName="person.badge.plus" size={24} />
      ) : (
        <Label title="Add person" systemImage="person.badge.plus" />
      )}
    </ZStack>
  );
}

/** Gives the lock-screen widget its face and its link. It is never given anything from the notebook. */
export function installCaptureWidget(): void {
  createWidget<Props>('AddPerson', AddPersonFace).updateSnapshot({ url: `${identity.scheme}://capture` });
}
