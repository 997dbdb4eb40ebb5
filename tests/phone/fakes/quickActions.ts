// Follows expo-quick-actions' ExpoQuickActionsModule.swift, as patched, and ExpoQuickActionsModule.kt.
import { deviceState, expoModule } from './nativeModule';

const ACTION = { id: 'capture', title: 'Add person', subtitle: null, icon: null, params: null };

export const appIcon = deviceState(
  () => ({ shortcuts: [], launchAction: null }),
  (state) => void (state.launchAction = null),
);

const module = expoModule(
  'ExpoQuickActions',
  {
    get initial() {
      return appIcon.launchAction;
    },
    setItems: async (items) => void (appIcon.shortcuts = items),
  },
  ['onQuickAction'],
);

export const launchByShortcut = () => void (appIcon.launchAction = ACTION);
export const sendShortcut = () => module.emit('onQuickAction', ACTION);
