// Follows expo-widgets' WidgetObject.swift. Android does not link the module.
import { deviceState, expoModule, isAndroid } from './nativeModule';

/** Each widget's `layout` and `timeline`, by name. */
export const lockScreen = deviceState(() => ({ widgets: {} }));

class Widget {
  constructor(name, layout) {
    if (typeof layout !== 'string') throw new Error('The layout was not compiled to a string.');
    this.stored = lockScreen.widgets[name] = { layout };
  }
  updateTimeline(timeline) {
    this.stored.timeline = timeline;
  }
}

if (!isAndroid) {
  expoModule('ExpoWidgets', { Widget });
  expoModule('ExpoUI', {});
}
